import { createRequire } from 'node:module';
import path from 'node:path';
import cliProgress from 'cli-progress';
import { launchChromium } from '../preview/chromium.mjs';
import { writeArchive } from './archive.mjs';
import { openExtract } from './extract.mjs';
import { countTiles, listTileRanges, resolveBounds } from './grid.mjs';
import { parseOptions } from './options.mjs';

const TILE_SIZE_PIXELS = 512;
const PAGE_SCRIPT_PATHS = [
  path.join(
    path.dirname(createRequire(import.meta.url).resolve('protomaps-leaflet')),
    '../protomaps-leaflet.js',
  ),
  path.join(import.meta.dirname, 'page/style.js'),
  path.join(import.meta.dirname, 'page/render.js'),
];

/** Renders `tileRanges` in Chromium and returns the WebP images by `z/x/y`. */
async function renderTiles(extract, tileRanges) {
  const tiles = {};
  const progressBar = new cliProgress.SingleBar({
    format: 'Rendering {bar} {value}/{total} tiles, {eta_formatted} left',
    noTTYOutput: true,
    notTTYSchedule: 15_000,
  });
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await page.exposeFunction('readVectorTile', extract.readTileAsBase64);
    await page.exposeFunction('saveRasterTile', (tilePath, base64) => {
      tiles[tilePath] = Buffer.from(base64, 'base64');
      progressBar.increment();
    });
    for (const scriptPath of PAGE_SCRIPT_PATHS) {
      await page.addScriptTag({ path: scriptPath });
    }
    progressBar.start(countTiles(tileRanges), 0);
    for (const tileRange of tileRanges) {
      await page.evaluate((options) => globalThis.renderTileRange(options), {
        tileRange,
        maxDataZoom: extract.maxZoom,
        tileSize: TILE_SIZE_PIXELS,
      });
    }
  } finally {
    progressBar.stop();
    await browser.close();
  }
  return tiles;
}

async function buildArchive(args) {
  const options = parseOptions(args);
  const { name, minZoom, maxZoom, outputDirectory } = options;
  const extract = await openExtract(options.extractPath);
  const bounds = resolveBounds(extract.bounds, options.bounds);
  const tileRanges = listTileRanges(bounds, minZoom, maxZoom);
  const tiles = await renderTiles(extract, tileRanges);
  const { archivePath, byteCount } = await writeArchive({
    outputDirectory,
    name,
    tiles,
    metadata: { bounds, minZoom, maxZoom, tileSize: TILE_SIZE_PIXELS },
  });
  const megabytes = (byteCount / 1e6).toFixed(1);
  const seconds = Math.round(process.uptime());
  console.log(`${archivePath}: ${countTiles(tileRanges)} tiles, ${megabytes} MB, ${seconds} s`);
}

try {
  await buildArchive(process.argv.slice(2));
} catch (error) {
  console.error(`build:tiles: ${error.message}`);
  process.exitCode = 1;
}
