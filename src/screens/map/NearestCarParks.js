import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup, ListRow, SectionLabel, Text } from '../../components';
import { brandColors, markerColors, radii } from '../../theme';
import { formatDistance, getDistanceMeters } from '../../utils/distance';
import { useNearestCarParks } from './useNearestCarParks';

function CarParkSign() {
  return (
    <View aria-hidden style={styles.sign}>
      <Text variant="headline" color={brandColors.white} maxFontSizeMultiplier={1}>
        P
      </Text>
    </View>
  );
}

/** A section with the `maxCount` nearest car parks; renders nothing where there are none. */
export default function NearestCarParks({ position, area, maxCount, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const carParks = useNearestCarParks(position, area).slice(0, maxCount);
  if (carParks.length === 0) {
    return null;
  }
  return (
    <View style={[styles.section, style]}>
      <SectionLabel>{t('map.carPark.nearest', { count: carParks.length })}</SectionLabel>
      <ListGroup>
        {carParks.map((carPark) => (
          <ListRow
            key={carPark.id}
            left={<CarParkSign />}
            title={carPark.name}
            subtitle={carPark.capacity && t('map.carPark.capacity', { count: carPark.capacity })}
            value={formatDistance(getDistanceMeters(position, carPark))}
            onPress={() => navigation.navigate('CarParkDetail', { carPark })}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  sign: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: markerColors.carPark,
  },
});
