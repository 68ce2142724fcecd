import BusinessProfileScreen from '../../screens/owner/BusinessProfileScreen';
import BusinessSwitcherSheet from '../../screens/owner/BusinessSwitcherSheet';
import ClosedDatesScreen from '../../screens/owner/ClosedDatesScreen';
import CoOwnersScreen from '../../screens/owner/CoOwnersScreen';
import DashboardScreen from '../../screens/owner/DashboardScreen';
import HoursScreen from '../../screens/owner/HoursScreen';
import JoinBusinessScreen from '../../screens/owner/JoinBusinessScreen';
import MenuLinkSheet from '../../screens/owner/MenuLinkSheet';
import MenuScreen from '../../screens/owner/MenuScreen';
import PhotosScreen from '../../screens/owner/PhotosScreen';

export default [
  // A fade keeps the dashboard's tab bar stationary over that of the tabs.
  { name: 'Dashboard', component: DashboardScreen, options: { animation: 'fade' } },
  { name: 'BusinessSwitcher', component: BusinessSwitcherSheet, isSheet: true },
  { name: 'BusinessProfileEditor', component: BusinessProfileScreen },
  { name: 'HoursEditor', component: HoursScreen },
  { name: 'ClosedDates', component: ClosedDatesScreen },
  { name: 'PhotosEditor', component: PhotosScreen },
  { name: 'MenuEditor', component: MenuScreen },
  { name: 'MenuLinkEditor', component: MenuLinkSheet, isSheet: true },
  { name: 'CoOwners', component: CoOwnersScreen },
  { name: 'JoinBusiness', component: JoinBusinessScreen },
];
