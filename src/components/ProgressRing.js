import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme';

const STROKE_WIDTH = 13;

/** A ring filled clockwise from the top by `progress` (0 to 1), around its children. */
export default function ProgressRing({
  progress,
  size,
  color = 'primary',
  trackColor = 'ringTrack',
  children,
}) {
  const { getColor } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={getColor(trackColor)} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              stroke={getColor(color)}
              strokeLinecap="round"
              strokeDasharray={[circumference * Math.min(progress, 1), circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: STROKE_WIDTH + 4,
  },
  drawing: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
