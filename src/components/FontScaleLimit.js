import { MaxFontScaleContext, useWindowLayout } from '../hooks/useWindowLayout';

/**
 * Lets text grow only as far as the regular layout holds. It is for overlays that cannot scroll,
 * which would otherwise cover the map and each other.
 */
export default function FontScaleLimit({ children }) {
  const { maxRegularFontScale } = useWindowLayout();
  return <MaxFontScaleContext value={maxRegularFontScale}>{children}</MaxFontScaleContext>;
}
