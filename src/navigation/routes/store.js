import CouponDetailScreen from '../../screens/store/CouponDetailScreen';
import RedemptionScreen from '../../screens/store/RedemptionScreen';

export default [
  { name: 'CouponDetail', component: CouponDetailScreen },
  { name: 'Redemption', component: RedemptionScreen },
];
