import SearchScreen from '../../screens/search/SearchScreen';

export default [{ name: 'Search', component: SearchScreen, options: { animation: 'fade' } }];
