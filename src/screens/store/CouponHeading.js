import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { brandColors, radii } from '../../theme';
import BusinessPicture from './BusinessPicture';

const REGULAR_LAYOUT = { iconSize: 52, iconTop: 32, titleTop: 96 };
const LARGE_LAYOUT = { iconSize: 80, iconTop: 56, titleTop: 164 };
const IMAGE_SCRIM = ['rgba(14, 10, 32, 0)', 'rgba(14, 10, 32, 0.68)', 'rgba(14, 10, 32, 0.82)'];

/** The offer's title over its business's picture. It fills the top of an unpadded Card. */
export default function CouponHeading({ business, title, large = false, style }) {
  const { iconSize, iconTop, titleTop } = large ? LARGE_LAYOUT : REGULAR_LAYOUT;
  return (
    <View style={[styles.heading, { paddingTop: titleTop }, style]}>
      <BusinessPicture
        business={business}
        iconSize={iconSize}
        style={[styles.picture, { paddingTop: iconTop }]}
      />
      {business.imagePath && (
        <LinearGradient
          colors={IMAGE_SCRIM}
          locations={large ? [0.4, 0.72, 1] : [0.2, 0.6, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Text variant="title" role="heading" align="center" color={brandColors.white}>
        {title}
      </Text>
      <Text align="center" color={brandColors.white}>
        {business.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: 2,
    paddingHorizontal: 20,
    paddingBottom: 22,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  picture: { position: 'absolute', inset: 0, justifyContent: 'flex-start' },
});
