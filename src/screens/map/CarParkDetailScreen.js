import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, MapPanelScreen, StatStrip, Text } from '../../components';
import RouteMap from '../../components/map/RouteMap';
import RestrictedZoneWarning from '../../components/RestrictedZoneWarning';
import { useAddress } from '../../hooks/useGeodata';
import { useOpenDirections } from '../../hooks/useOpenDirections';
import { useSearchPosition } from '../../hooks/useSearchPosition';
import CarParkMarker from './CarParkMarker';
import { getDistanceFigure } from './getDistanceFigure';

export default function CarParkDetailScreen({ route }) {
  const { carPark } = route.params;
  const { t } = useTranslation();
  const search = useSearchPosition();
  const { street } = useAddress(carPark);
  const openDirections = useOpenDirections();
  const figures = [
    getDistanceFigure(search, carPark, t),
    carPark.capacity && {
      value: carPark.capacity,
      label: t('map.carPark.capacityLabel', { count: carPark.capacity }),
    },
  ];

  return (
    <MapPanelScreen
      map={
        <RouteMap from={search.fix} to={carPark}>
          <CarParkMarker carPark={carPark} />
        </RouteMap>
      }
      footer={
        <Button
          icon="navigate"
          title={t('map.driveThere')}
          onPress={() => openDirections(carPark, 'driving')}
        />
      }
    >
      <View>
        <Text variant="title" role="heading">
          {carPark.name}
        </Text>
        <Text color="textSecondary">
          {[t('map.carPark.kind'), street].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <RestrictedZoneWarning position={carPark} />
      <StatStrip items={figures.filter(Boolean)} />
      <Text variant="caption">{t('map.carPark.note')}</Text>
    </MapPanelScreen>
  );
}
