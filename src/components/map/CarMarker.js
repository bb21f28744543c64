import { useDevice } from '../../context/DeviceContext';
import { markerImages } from '../../theme/markerImages';

const TOPMOST_Z_INDEX = 100;

export default function CarMarker({ position, isExpired = false, accessibilityLabel, onPress }) {
  const { Marker } = useDevice().map;
  return (
    <Marker
      position={position}
      image={isExpired ? markerImages.expiredCar : markerImages.car}
      zIndex={TOPMOST_Z_INDEX}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    />
  );
}
