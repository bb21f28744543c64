import { darkColors, lightColors } from '../../src/theme/colors';

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'card', 'inset', 'input', 'track', 'tint', 'dangerTint', 'warningTint'],
  textSecondary: ['background', 'card', 'inset', 'input', 'track'],
  primary: ['background', 'card', 'tint', 'tabBarSelected'],
  success: ['background', 'card', 'successTint'],
  warning: ['background', 'card', 'warningTint'],
  danger: ['background', 'card', 'dangerTint'],
  onPrimary: ['primary'],
  onDanger: ['danger'],
  onToast: ['toast'],
};

/** Returns the relative luminance that WCAG 2 defines. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text in the %s theme has a contrast of at least 4.5', (_name, colors) => {
  const weakPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
    backgrounds
      .filter((background) => getContrastRatio(colors[text], colors[background]) < 4.5)
      .map((background) => `${text} on ${background}`),
  );

  expect(weakPairs).toEqual([]);
});
