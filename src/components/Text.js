import { use } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { MaxFontScaleContext } from '../hooks/useWindowLayout';
import { DISPLAY_FONT, useTheme } from '../theme';

const DEFAULT_COLORS = {
  caption: 'textSecondary',
  label: 'textSecondary',
  heading: 'display',
  figure: 'display',
};

// Large text is already legible, and at the full scale it would not fit the screen's width.
const MAX_FONT_SCALES = { heading: 1.3, figure: 1.2, title: 1.5, headline: 1.8, button: 1.5 };

/**
 * @param {object} props
 * @param {keyof typeof styles} [props.variant]
 * @param {string} [props.color] A theme token name or a literal colour.
 * @param {'left' | 'center' | 'right'} [props.align]
 * @param {number} [props.size] Overrides the variant's font size.
 */
export default function Text({
  variant = 'body',
  color,
  align,
  size,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? 2,
  style,
  ...textProps
}) {
  const { getColor } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier, use(MaxFontScaleContext))}
      style={[
        styles[variant],
        { color: getColor(color ?? DEFAULT_COLORS[variant] ?? 'text'), textAlign: align },
        size && { fontSize: size, lineHeight: Math.round(size * 1.2) },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: DISPLAY_FONT, fontSize: 38, lineHeight: 46 },
  heading: {
    fontFamily: DISPLAY_FONT,
    fontSize: 28,
    lineHeight: 34,
    fontVariant: ['no-common-ligatures'],
  },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  lead: { fontSize: 17, lineHeight: 24 },
  button: { fontSize: 16, lineHeight: 20, fontWeight: '600' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  medium: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});
