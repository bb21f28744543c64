import path from 'node:path';

import { findClippedTexts, scrollToEdge, waitForLayout } from './pageFunctions.mjs';

const MIN_SCROLL_DISTANCE_PX = 60;

export async function applyVariant(page, { width, height, theme, fontScale }) {
  await page.emulateMedia({ colorScheme: theme });
  await page.evaluate(() => window.dispatchEvent(new Event('emulatedmediachange')));
  await page.setViewportSize({ width, height });
  await page.evaluate((value) => window.cedoPreview.device.setState(value), { fontScale });
  await page.evaluate(waitForLayout);
}

/**
 * Saves the open screen as `<variant>/<name>.png` in each of `variants`, which share a language,
 * and its end as `<name>.end.png` where it scrolls.
 */
export async function saveVariants(page, name, { variants, outputDirectory }) {
  for (const variant of variants) {
    const saveImage = async (suffix) => {
      await page.evaluate(waitForLayout);
      const imagePath = path.join(outputDirectory, variant.name, `${name}${suffix}.png`);
      await page.screenshot({ path: imagePath, animations: 'disabled' });
    };

    await applyVariant(page, variant);
    await page.evaluate(scrollToEdge, 'start');
    await saveImage('');
    const clippedTexts = new Set(await page.evaluate(findClippedTexts));
    if (clippedTexts.size > 0) {
      console.log(`  clipped in ${variant.name}/${name}: ${[...clippedTexts].join(' | ')}`);
    }
    if ((await page.evaluate(scrollToEdge, 'end')) >= MIN_SCROLL_DISTANCE_PX) {
      await saveImage('.end');
    }
    await page.evaluate(scrollToEdge, 'start');
  }
  await applyVariant(page, variants[0]);
}
