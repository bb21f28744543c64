import { LinearGradient } from 'expo-linear-gradient';
import { Image, StyleSheet } from 'react-native';

import { Icon } from '../../components';
import { useApi } from '../../context/ApiContext';
import { brandColors } from '../../theme';
import { businessCategories } from '../../theme/businessCategories';

/** The business's image, over its category's icon, which shows until an image has loaded. */
export default function BusinessPicture({ business, iconSize, style }) {
  const api = useApi();
  const { icon, gradient } = businessCategories[business.category];
  return (
    <LinearGradient
      aria-hidden
      colors={gradient}
      locations={[0, 0.7, 1]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.picture, style]}
    >
      <Icon name={icon} size={iconSize} color={brandColors.white} />
      {business.imagePath && (
        <Image
          // A recycled row would otherwise show the previous image while this one loads.
          key={business.imagePath}
          testID="business-image"
          source={{ uri: api.getUri({ url: business.imagePath }) }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
