import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { launchChromium } from '../preview/chromium.mjs';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const CAPTURE_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots/readme');
const IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/images');
const SCENARIO_NAMES = ['spaces', 'parking', 'payments', 'store'];
const STRIPS = [
  {
    fileName: 'screens.webp',
    variant: 'en-light-390-100',
    background: '#DDD8E8',
    screenNames: ['map', 'park-here', 'stay', 'navigate', 'space'],
  },
  {
    fileName: 'screens-dark.webp',
    variant: 'en-dark-390-100',
    background: '#3B3660',
    screenNames: ['map', 'payment', 'store', 'coupon', 'wallet'],
  },
];

/** Runs in the page. Returns a WebP data URL of the images side by side, as rounded phones. */
async function drawStrip({ imageUrls, background }) {
  const [stripWidth, gap, cornerRadius] = [1600, 24, 36];
  const images = await Promise.all(
    imageUrls.map(async (url) => createImageBitmap(await (await fetch(url)).blob())),
  );
  const width = (stripWidth - gap) / images.length - gap;
  const height = Math.round((width * images[0].height) / images[0].width);
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: stripWidth, height: height + 2 * gap });
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.fillStyle = background;
  context.fillRect(0, 0, canvas.width, canvas.height);
  images.forEach((image, index) => {
    const x = gap + index * (width + gap);
    context.save();
    context.beginPath();
    context.roundRect(x, gap, width, height, cornerRadius);
    context.clip();
    context.drawImage(image, x, gap, width, height);
    context.restore();
  });
  return canvas.toDataURL('image/webp', 0.94);
}

// The images are committed, so they must hold nothing from a tile archive.
const captureArguments = [
  ...process.argv.slice(2),
  '--no-tiles',
  `--output=${CAPTURE_DIRECTORY}`,
  `--screen=^(${STRIPS.flatMap(({ screenNames }) => screenNames).join('|')})$`,
  ...SCENARIO_NAMES.map((name) => `--scenario=${name}`),
  ...STRIPS.map(({ variant }) => `--variant=${variant}`),
];
execFileSync(
  process.execPath,
  [path.join(import.meta.dirname, 'capture.mjs'), ...captureArguments],
  {
    stdio: 'inherit',
  },
);

await using browser = await launchChromium();
const page = await browser.newPage();
mkdirSync(IMAGE_DIRECTORY, { recursive: true });
for (const { fileName, variant, background, screenNames } of STRIPS) {
  const imageUrls = screenNames.map((name) => {
    const imagePath = path.join(CAPTURE_DIRECTORY, variant, `${name}.png`);
    return `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  });
  const stripUrl = await page.evaluate(drawStrip, { imageUrls, background });
  writeFileSync(path.join(IMAGE_DIRECTORY, fileName), stripUrl.split(',')[1], 'base64');
  console.log(`Wrote docs/images/${fileName}.`);
}
