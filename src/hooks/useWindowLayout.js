import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 780;
// Below this window width per unit of font scale, a long word no longer fits beside other content.
const MIN_WIDTH_PER_FONT_SCALE = 280;

/** The highest font scale of the texts below it. See FontScaleLimit. */
export const MaxFontScaleContext = createContext(Infinity);

/** Classifies the window and the system's text size, for layouts that adapt to them. */
export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const maxRegularFontScale = Math.max(1, width / MIN_WIDTH_PER_FONT_SCALE);
  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    hasLargeText: Math.min(fontScale, use(MaxFontScaleContext)) > maxRegularFontScale,
    maxRegularFontScale,
  };
}
