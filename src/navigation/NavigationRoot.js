import {
  DarkTheme,
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
} from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';

import { useDialog } from '../context/DialogContext';
import { useTheme } from '../theme';

// Any app can send a link, and its query would reach the screen as unvalidated route parameters.
function getStateIgnoringQuery(path, config) {
  return getStateFromPath(path.split('?')[0], config);
}

/** A NavigationContainer in the app's theme that opens the `cedo://` paths of `linkConfig`. */
export default function NavigationRoot({ linkConfig, children }) {
  const { colors, isDark } = useTheme();

  const { discardDialogs } = useDialog();

  // A session can end at any time, and its questions must not remain over the next one's screens.
  useEffect(() => discardDialogs, [discardDialogs]);

  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { primary, background, card, text } = colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, primary, background, card, text } };
  }, [colors, isDark]);

  const linking = useMemo(
    () => ({ prefixes: ['cedo://'], config: linkConfig, getStateFromPath: getStateIgnoringQuery }),
    [linkConfig],
  );

  return (
    <NavigationContainer theme={theme} linking={linking} onReady={SplashScreen.hide}>
      {children}
    </NavigationContainer>
  );
}
