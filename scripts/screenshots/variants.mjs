const HEIGHTS_BY_WIDTH = { 320: 640, 390: 844, 430: 932 };
const VARIANT_PATTERN = /^(en|it)-(light|dark)-(320|390|430)-(\d{3})$/;

/** Every value of a language, theme, width and text size occurs with every value of the others. */
export const DEFAULT_VARIANT_NAMES = [
  'en-light-430-100',
  'en-dark-320-100',
  'en-dark-430-200',
  'it-dark-430-100',
  'it-light-320-100',
  'it-light-320-200',
];

/** Parses `language-theme-width-textPercent`, such as `it-dark-320-200`. */
export function parseVariant(name) {
  const match = VARIANT_PATTERN.exec(name);
  if (!match) {
    throw new Error(`--variant must match ${VARIANT_PATTERN}, got "${name}"`);
  }
  const [, language, theme, width, textPercent] = match;
  return {
    name,
    language,
    theme,
    width: Number(width),
    height: HEIGHTS_BY_WIDTH[width],
    fontScale: textPercent / 100,
  };
}
