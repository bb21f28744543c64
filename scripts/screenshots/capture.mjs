import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchChromium } from '../preview/chromium.mjs';
import { startPreviewServer, startTemporaryApi } from '../preview/processes.cjs';
import { runScenario } from './runScenario.mjs';
import * as SCENARIOS from './scenarios/index.mjs';
import { DEFAULT_VARIANT_NAMES, parseVariant } from './variants.mjs';

const { values: flags } = parseArgs({
  allowNegative: true,
  options: {
    scenario: { type: 'string', multiple: true, default: Object.keys(SCENARIOS) },
    screen: { type: 'string', default: '' },
    variant: { type: 'string', multiple: true, default: DEFAULT_VARIANT_NAMES },
    scale: { type: 'string', default: '2' },
    tiles: { type: 'boolean', default: true },
    output: { type: 'string', default: 'screenshots' },
    'api-port': { type: 'string' },
    'preview-url': { type: 'string' },
  },
});

const unknownName = flags.scenario.find((name) => !(name in SCENARIOS));
if (unknownName) {
  const names = Object.keys(SCENARIOS).join(', ');
  throw new Error(`--scenario must be one of ${names}, got "${unknownName}"`);
}
// Dialogs and server messages are translated once, so each language has its own run.
const variantsByLanguage = Map.groupBy(flags.variant.map(parseVariant), ({ language }) => language);

await using cleanup = new AsyncDisposableStack();
const stopOnExit = (server) => cleanup.adopt(server, server.stop);
const options = {
  apiPort: flags['api-port'] ?? stopOnExit(await startTemporaryApi()).port,
  previewUrl: flags['preview-url'] ?? stopOnExit(await startPreviewServer()).url,
  scale: Number(flags.scale),
  hasTiles: flags.tiles,
  screenPattern: new RegExp(flags.screen),
  outputDirectory: path.resolve(flags.output),
};
const browser = cleanup.use(await launchChromium());

for (const name of flags.scenario) {
  for (const [language, variants] of variantsByLanguage) {
    console.log(`${name} (${language})`);
    const problems = await runScenario(browser, name, SCENARIOS[name], { ...options, variants });
    for (const problem of problems) {
      console.error(`  FAILED: ${problem}`);
      process.exitCode = 1;
    }
  }
}
console.log(`The screenshots are in ${options.outputDirectory}.`);
