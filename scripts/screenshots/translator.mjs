import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

const LOCALES_DIRECTORY = path.resolve(import.meta.dirname, '../../src/locales');

/** Lets one scenario find its controls in any language, by their translation keys. */
export function createTranslator(language) {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const translation = Object.fromEntries(
    readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => [
        path.basename(fileName, '.json'),
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
      ]),
  );
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
    // A value that a scenario leaves out matches any text.
    missingInterpolationHandler: () => '\0',
  });

  /** Returns a pattern for the text of `key`, at the start of a label or of one of its parts. */
  return function createTextPattern(key) {
    if (!i18n.exists(key)) throw new Error(`No ${language} text has the key "${key}"`);
    const parts = i18n.t(key).split('\0');
    return new RegExp(`(^|, |· )${parts.map(RegExp.escape).join('.*')}`);
  };
}
