import CarParkDetailScreen from '../../screens/map/CarParkDetailScreen';
import CityChoiceScreen from '../../screens/map/CityChoiceScreen';
import SpaceDetailScreen from '../../screens/map/SpaceDetailScreen';
import SpaceListScreen from '../../screens/map/SpaceListScreen';

export default [
  { name: 'SpaceDetail', component: SpaceDetailScreen },
  { name: 'SpaceList', component: SpaceListScreen },
  { name: 'CarParkDetail', component: CarParkDetailScreen },
  { name: 'CityChoice', component: CityChoiceScreen },
];
