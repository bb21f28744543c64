import AboutScreen from '../../screens/settings/AboutScreen';
import DeleteAccountScreen from '../../screens/settings/DeleteAccountScreen';
import PrivacyScreen from '../../screens/settings/PrivacyScreen';

export default [
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'About', component: AboutScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
