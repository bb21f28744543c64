import { globSync, readFileSync } from 'node:fs';

import en from '../../src/locales/en';
import it from '../../src/locales/it';

const PLURAL_SUFFIX = /_(zero|one|many|other)$/;

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** Maps each key to its sorted placeholders. A plural form may leave out `count`. */
function getPlaceholdersByKey(texts) {
  return Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{(?!count}})[^}]+}}/g))].sort(),
    ]),
  );
}

const source = globSync('src/**/*.js')
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');
const keyPattern = `(?:${Object.keys(en).join('|')})\\.[\\w.]`;

function findInSource(pattern) {
  return [...source.matchAll(new RegExp(pattern, 'g'))].map((match) => match[1]);
}

const literalKeys = findInSource(`['"](${keyPattern}+)['"]`);
// The part of a template before its first expression, as in `cars.colours.${colour}`.
const keyPrefixes = findInSource(`\`(${keyPattern}*)\\$\\{`);
const definedKeys = flattenTexts(en).map(([key]) => key.replace(PLURAL_SUFFIX, ''));

test('English and Italian have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(it)).toEqual(getPlaceholdersByKey(en));
});

test('every key in the source has a text', () => {
  expect(literalKeys.filter((key) => !definedKeys.includes(key))).toEqual([]);
});

test('every key prefix in the source has a text', () => {
  expect(
    keyPrefixes.filter((prefix) => !definedKeys.some((key) => key.startsWith(prefix))),
  ).toEqual([]);
});

test('every text is used by the source', () => {
  const unusedKeys = definedKeys.filter(
    (key) => !literalKeys.includes(key) && !keyPrefixes.some((prefix) => key.startsWith(prefix)),
  );

  expect(unusedKeys).toEqual([]);
});
