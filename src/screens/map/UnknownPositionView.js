import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Chip, HeroIcon, Text } from '../../components';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useLastMapCenter } from '../../hooks/useSearchPosition';
import { spacing } from '../../theme';
import { LARGEST_CITIES } from '../../utils/cities';

/** Replaces the map until there is a fix or a chosen city: no city is assumed. */
export default function UnknownPositionView({ isLocating, padding }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, enableLocation } = useLocationPermission();
  const [, setLastMapCenter] = useLastMapCenter();

  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingTop: padding.top, paddingBottom: padding.bottom + spacing.gap },
      ]}
    >
      <HeroIcon icon={isLocating ? 'navigate-outline' : 'map-outline'} />
      <Text variant="title" role="heading" align="center">
        {t(isLocating ? 'map.start.locating' : 'map.start.title')}
      </Text>
      <Text color="textSecondary" align="center">
        {t(isLocating ? 'map.start.locatingMessage' : 'map.start.message')}
      </Text>
      <View style={styles.cities}>
        {LARGEST_CITIES.map(({ name, position }) => (
          <Chip key={name} label={name} onPress={() => setLastMapCenter(position)} />
        ))}
        <Chip
          icon="search"
          label={t('map.start.otherCity')}
          onPress={() => navigation.navigate('CityChoice')}
        />
      </View>
      {!isLocating && status !== 'granted' && (
        <Button variant="text" title={t('map.start.useLocation')} onPress={enableLocation} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: spacing.screenGutter,
  },
  cities: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    marginTop: 8,
  },
});
