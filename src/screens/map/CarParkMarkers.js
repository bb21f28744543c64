import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useCarParks } from '../../hooks/useGeodata';
import CarParkMarker from './CarParkMarker';

function CarParkMarkers({ area }) {
  const navigation = useNavigation();
  return useCarParks(area).map((carPark) => (
    <CarParkMarker
      key={carPark.id}
      carPark={carPark}
      onPress={() => navigation.navigate('CarParkDetail', { carPark })}
    />
  ));
}

export default memo(CarParkMarkers);
