import AboutScreen from '../../screens/profile/AboutScreen';
import DeleteAccountScreen from '../../screens/profile/DeleteAccountScreen';
import DisplayNameSheet from '../../screens/profile/DisplayNameSheet';
import HomeCitySheet from '../../screens/profile/HomeCitySheet';
import PasskeysScreen from '../../screens/profile/PasskeysScreen';
import SignInSheet from '../../screens/signIn/SignInSheet';

export default [
  { name: 'SignIn', component: SignInSheet, isSheet: true },
  { name: 'DisplayName', component: DisplayNameSheet, isSheet: true },
  { name: 'HomeCity', component: HomeCitySheet, isSheet: true },
  { name: 'Passkeys', component: PasskeysScreen },
  { name: 'About', component: AboutScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
