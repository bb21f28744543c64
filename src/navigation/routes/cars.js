import CarFormScreen from '../../screens/cars/CarFormScreen';

export default [{ name: 'CarForm', component: CarFormScreen }];
