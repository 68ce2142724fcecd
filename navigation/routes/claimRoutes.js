import ClaimScreen from '../../screens/claims/ClaimScreen';
import ClaimStatusScreen from '../../screens/claims/ClaimStatusScreen';
import FindBusinessScreen from '../../screens/claims/FindBusinessScreen';
import NewListingScreen from '../../screens/claims/NewListingScreen';

export default [
  { name: 'FindBusiness', component: FindBusinessScreen },
  { name: 'NewListing', component: NewListingScreen },
  { name: 'Claim', component: ClaimScreen },
  { name: 'ClaimStatus', component: ClaimStatusScreen },
];
