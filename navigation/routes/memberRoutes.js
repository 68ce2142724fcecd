import BlockedBusinessesScreen from '../../screens/following/BlockedBusinessesScreen';

export default [{ name: 'BlockedBusinesses', component: BlockedBusinessesScreen }];
