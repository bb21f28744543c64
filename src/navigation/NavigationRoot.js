import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo } from 'react';

import { useTheme } from '../theme';

/** A NavigationContainer in the app's theme that opens the `cedo://` paths of `linkConfig`. */
export default function NavigationRoot({ linkConfig, children }) {
  const { colors, isDark } = useTheme();

  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { primary, background, card, text } = colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, text } };
  }, [colors, isDark]);

  const linking = useMemo(() => ({ prefixes: ['cedo://'], config: linkConfig }), [linkConfig]);

  return (
    <NavigationContainer theme={theme} linking={linking} onReady={SplashScreen.hide}>
      {children}
    </NavigationContainer>
  );
}
