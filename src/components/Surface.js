import { createContext, use } from 'react';
import { View } from 'react-native';

import { shadows, useTheme } from '../theme';

const IsOnSurfaceContext = createContext(false);

/** A view in the card colour. Its descendants choose fills that stand out against it. */
export default function Surface({ style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <IsOnSurfaceContext value>
      <View style={[{ backgroundColor: colors.card }, style]} {...viewProps} />
    </IsOnSurfaceContext>
  );
}

/** Returns the fills of groups and controls for the background that the caller is drawn on. */
export function useFills() {
  const { colors } = useTheme();
  return use(IsOnSurfaceContext)
    ? {
        background: colors.card,
        group: colors.inset,
        control: colors.input,
        controlBorder: colors.input,
      }
    : {
        background: colors.background,
        group: colors.card,
        groupShadow: shadows.card,
        control: colors.card,
        controlBorder: colors.divider,
      };
}
