import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { brandColors, radii } from '../../theme';
import BusinessPicture from './BusinessPicture';

const PICTURE_HEIGHT = 96;
const IMAGE_SCRIM = ['rgba(14, 10, 32, 0)', 'rgba(14, 10, 32, 0.68)', 'rgba(14, 10, 32, 0.82)'];

/** The offer's title over its business's picture. It fills the top of an unpadded Card. */
export default function CouponHeading({ business, title, style }) {
  return (
    <View style={[styles.heading, style]}>
      <BusinessPicture business={business} iconSize={52} style={styles.picture} />
      {business.imagePath && (
        <LinearGradient
          colors={IMAGE_SCRIM}
          locations={[0.2, 0.6, 1]}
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
    paddingTop: PICTURE_HEIGHT,
    paddingBottom: 22,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  picture: { position: 'absolute', inset: 0, justifyContent: 'flex-start', paddingTop: 32 },
});
