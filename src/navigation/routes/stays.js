import ActiveStayScreen from '../../screens/stays/ActiveStayScreen';
import NavigateToCarScreen from '../../screens/stays/NavigateToCarScreen';
import ParkHereScreen from '../../screens/stays/ParkHereScreen';
import StayHistoryScreen from '../../screens/stays/StayHistoryScreen';
import StayNoteScreen from '../../screens/stays/StayNoteScreen';

export default [
  { name: 'ParkHere', component: ParkHereScreen },
  { name: 'ActiveStay', component: ActiveStayScreen },
  { name: 'NavigateToCar', component: NavigateToCarScreen },
  { name: 'StayNote', component: StayNoteScreen },
  { name: 'StayHistory', component: StayHistoryScreen },
];
