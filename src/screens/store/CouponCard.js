import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '../../components';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii, spacing, stateStyles } from '../../theme';
import BusinessPicture from './BusinessPicture';

const PICTURE_SIZE = 80;
const NARROW_PICTURE_SIZE = 60;
const CARD_PADDING = 12;

export const COUPON_CARD_HEIGHT = PICTURE_SIZE + 2 * CARD_PADDING;

/** A row of the store's lists. `children` are its pills, and `statusLabel` says the same aloud. */
export default function CouponCard({
  business,
  title,
  subtitle,
  statusLabel,
  isDimmed,
  onPress,
  children,
}) {
  const { isNarrow, hasLargeText } = useWindowLayout();
  const size = isNarrow ? NARROW_PICTURE_SIZE : PICTURE_SIZE;
  return (
    <View style={styles.row}>
      <Card
        padded={false}
        accessibilityLabel={`${title}, ${subtitle}, ${statusLabel}`}
        onPress={onPress}
        style={styles.card}
      >
        {!hasLargeText && (
          <BusinessPicture
            business={business}
            iconSize={size * 0.4}
            style={[
              styles.picture,
              { width: size, height: size },
              isDimmed && stateStyles.disabled,
            ]}
          />
        )}
        <View style={styles.texts}>
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={3}>
            {subtitle}
          </Text>
          <View style={styles.status}>{children}</View>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.gap },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: CARD_PADDING },
  picture: { borderRadius: radii.tile },
  texts: { flex: 1, gap: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
    marginTop: 5,
  },
});
