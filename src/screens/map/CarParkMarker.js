import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { markerImages } from '../../theme/markerImages';

export default function CarParkMarker({ carPark, onPress }) {
  const { t } = useTranslation();
  const { Marker } = useDevice().map;
  return (
    <Marker
      position={carPark}
      image={markerImages.carPark}
      accessibilityLabel={t('map.carPark.marker', { name: carPark.name })}
      onPress={onPress}
    />
  );
}
