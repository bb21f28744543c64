// Renders the app's icons and map markers into assets/. Markers use the Inter font if installed.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '../preview/chromium.mjs';
import { icons } from './icons.mjs';
import { markers } from './markers.mjs';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../assets');
const MARKER_SCALE = 3;
const ICON_FONT_URL = import.meta
  .resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');

async function renderDrawings(browser, drawings, { scale, getFileName }) {
  const page = await browser.newPage({
    deviceScaleFactor: scale,
    viewport: { width: 1024, height: 1024 },
  });
  const iconFont = await readFile(new URL(ICON_FONT_URL), 'base64');
  await page.setContent(
    `<style>@font-face { font-family: Ionicons; src: url(data:font/ttf;base64,${iconFont}); }</style><body style="margin: 0">`,
  );
  await page.evaluate(`document.fonts.load('1em Ionicons')`);

  for (const [name, { width, height, body }] of Object.entries(drawings)) {
    await page.locator('body').evaluate((element, html) => {
      element.innerHTML = html;
    }, `<svg width="${width}" height="${height}">${body}</svg>`);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, getFileName(name)),
      clip: { x: 0, y: 0, width, height },
      omitBackground: true,
    });
  }
}

const browser = await launchChromium();
try {
  await renderDrawings(browser, icons, { scale: 1, getFileName: (name) => `${name}.png` });
  await renderDrawings(browser, markers, {
    scale: MARKER_SCALE,
    getFileName: (name) => `markers/${name}@${MARKER_SCALE}x.png`,
  });
} finally {
  await browser.close();
}
