import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '../../components';
import { radii, spacing, stateStyles } from '../../theme';
import BusinessPicture from './BusinessPicture';

const PICTURE_SIZE = 80;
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
  return (
    <View style={styles.row}>
      <Card
        padded={false}
        accessibilityLabel={`${title}, ${subtitle}, ${statusLabel}`}
        onPress={onPress}
        style={styles.card}
      >
        <BusinessPicture
          business={business}
          iconSize={32}
          style={[styles.picture, isDimmed && stateStyles.disabled]}
        />
        <View style={styles.texts}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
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
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.tile },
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
