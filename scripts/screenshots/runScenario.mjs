import path from 'node:path';

import { openPhone } from './phone.mjs';
import { createSeeder } from './seed.mjs';

/** Runs `scenario` on a new phone and a new day, and returns its failure and console problems. */
export async function runScenario(browser, name, scenario, options) {
  const seeder = createSeeder(options.apiPort);
  await seeder.startNextDay();
  const phone = await openPhone(browser, options);
  const failures = [];
  try {
    await scenario(phone, seeder);
  } catch (error) {
    const fileName = `failed-${name}-${options.variants[0].language}.png`;
    await phone.page.screenshot({ path: path.join(options.outputDirectory, fileName) });
    failures.push(`${error.stack}\nSee ${fileName}.`);
  }
  await phone.close();
  return [...failures, ...new Set(phone.listProblems())];
}
