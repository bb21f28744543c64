import { Animated } from 'react-native';

import { useAnimation } from '../hooks/useAnimation';
import { useTheme } from '../theme';

const PULSE_DURATION_MS = 1400;

function createPulse(value) {
  return Animated.loop(
    Animated.timing(value, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
  );
}

/** A pulsing placeholder for content that is loading. */
export default function Skeleton({ width = '100%', height = 14, radius = 8, style }) {
  const { colors } = useTheme();
  const opacity = useAnimation(createPulse).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.45, 1],
  });
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.track, opacity },
        style,
      ]}
    />
  );
}
