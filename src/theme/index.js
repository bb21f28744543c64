import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from './colors';

export { brandColors, markerColors } from './colors';

export const DISPLAY_FONT = 'AdventPro_700Bold';

export const spacing = { gap: 12, tabGutter: 16, screenGutter: 20 };

export const radii = { tile: 16, card: 20, panel: 28, pill: 999 };

export const sizes = { touchTarget: 44, control: 50, header: 60, tabBar: 60 };

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(29, 20, 64, 0.07)' },
  // A shadow is invisible over a dark map, so a faint ring marks the edge.
  floating: { boxShadow: '0 0 0 1px rgba(185, 162, 245, 0.18), 0 4px 14px rgba(29, 20, 64, 0.16)' },
};

/** Styles for the interaction states of every pressable. */
export const stateStyles = { pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } };

function createTheme(colors, isDark) {
  return {
    colors,
    isDark,
    tones: {
      primary: { foreground: colors.primary, background: colors.tint },
      success: { foreground: colors.success, background: colors.successTint },
      warning: { foreground: colors.warning, background: colors.warningTint },
      danger: { foreground: colors.danger, background: colors.dangerTint },
      neutral: { foreground: colors.textSecondary, background: colors.input },
    },
    /** Resolves a token name; any other value is a literal colour. */
    getColor: (color) => colors[color] ?? color,
  };
}

const lightTheme = createTheme(lightColors, false);
const darkTheme = createTheme(darkColors, true);

export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
