import { StyleSheet } from 'react-native';

import { radii, shadows, spacing } from '../theme';
import Surface, { useFills } from './Surface';
import Touchable from './Touchable';

/** A rounded surface. With `onPress` it is a button; `floating` raises it above a map. */
export default function Card({
  onPress,
  accessibilityLabel,
  floating = false,
  padded = true,
  style,
  ...viewProps
}) {
  const fills = useFills();
  const card = (
    <Surface
      style={[
        styles.card,
        padded && styles.padded,
        floating ? shadows.floating : fills.groupShadow,
        { backgroundColor: fills.group },
        style,
      ]}
      {...viewProps}
    />
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  padded: { padding: 16, gap: spacing.gap },
});
