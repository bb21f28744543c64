import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { unzipSync } from 'fflate';
import { launchChromium } from '../../scripts/preview/chromium.mjs';
import { createExtract } from '../map/createExtract.mjs';

const SCRIPT_PATH = path.join(import.meta.dirname, '../../scripts/tiles/build.mjs');
const directory = mkdtempSync(path.join(tmpdir(), 'cedo-tiles-'));
const extractPath = path.join(directory, 'Forlì centro.pmtiles');
const outputDirectory = path.join(directory, 'output');

function runBuild(...args) {
  return spawnSync(
    process.execPath,
    [SCRIPT_PATH, ...args, '--output-directory', outputDirectory],
    { encoding: 'utf8' },
  );
}

async function readCenterPixel(image) {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    return await page.evaluate(async (bytes) => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      return [...context.getImageData(256, 256, 1, 1).data];
    }, Array.from(image));
  } finally {
    await browser.close();
  }
}

before(() => {
  const waterTile = { z: 14, x: 8611, y: 5862 };
  writeFileSync(extractPath, createExtract({ bounds: [9, 45, 10, 46], waterTile }));
});

after(() => rmSync(directory, { recursive: true }));

describe('invalid input', () => {
  for (const [args, expectedMessage] of [
    [['--bounds', '9.3,45.4,9.2,45.5'], /--bounds must be west,south,east,north/],
    [['--bounds', '12.4,41.8,12.5,41.9'], /--bounds must overlap the extract \(9,45,10,46\)/],
    [['--max-zoom', 'high'], /--max-zoom must be an integer from 1 to 19, got "high"/],
    [['--min-zoom', '17'], /--min-zoom must not exceed --max-zoom, got 17 and 16/],
    [['--max-zoom', '19'], /at most 20000 tiles/],
  ]) {
    test(`refuses ${args.join(' ')}`, () => {
      const { status, stderr } = runBuild(extractPath, ...args);

      assert.match(stderr, expectedMessage);
      assert.deepEqual([status, existsSync(outputDirectory)], [1, false]);
    });
  }

  test('refuses a file that is not a PMTiles archive', () => {
    assert.match(runBuild(SCRIPT_PATH).stderr, /is not a readable PMTiles file/);
  });
});

describe('a built archive', () => {
  let tiles;

  before(() => {
    const bounds = '9.208,45.476,9.209,45.477';
    const { status, stderr } = runBuild(extractPath, '--bounds', bounds, '--min-zoom', '15');
    assert.equal(status, 0, stderr);
    tiles = unzipSync(readFileSync(path.join(outputDirectory, 'forli_centro.zip')));
  });

  test('holds the tiles that cover the bounds', () => {
    assert.deepEqual(Object.keys(tiles), ['15/17222/11725', '16/34444/23451']);
  });

  test('has a manifest with its bounds and zoom levels', () => {
    const { id, ...metadata } = JSON.parse(
      readFileSync(path.join(outputDirectory, 'forli_centro.json')),
    );

    assert.match(id, /^forli_centro-[0-9a-f]{12}$/);
    assert.deepEqual(metadata, {
      bounds: { west: 9.208, south: 45.476, east: 9.209, north: 45.477 },
      minZoom: 15,
      maxZoom: 16,
      tileSize: 512,
    });
  });

  test("paints the extract's water in the water colour", async () => {
    const pixel = await readCenterPixel(tiles['16/34444/23451']);

    // WebP is lossy.
    const errors = [0xc6, 0xdc, 0xf4].map((expected, index) => Math.abs(pixel[index] - expected));
    assert.ok(Math.max(...errors) <= 3, `expected #C6DCF4, got ${pixel}`);
  });
});
