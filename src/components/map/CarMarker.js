import { useDevice } from '../../context/DeviceContext';
import { markerImages } from '../../theme/markerImages';

const ABOVE_OTHER_MARKERS = 100;

export default function CarMarker({ position, isExpired = false, accessibilityLabel, onPress }) {
  const { Marker } = useDevice().map;
  return (
    <Marker
      position={position}
      image={isExpired ? markerImages.expiredCar : markerImages.car}
      zIndex={ABOVE_OTHER_MARKERS}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    />
  );
}
