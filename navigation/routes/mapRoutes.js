import LocationIntroScreen from '../../screens/map/LocationIntroScreen';
import MapFiltersScreen from '../../screens/map/MapFiltersScreen';

export default [
  { name: 'MapFilters', component: MapFiltersScreen, isSheet: true },
  { name: 'LocationIntro', component: LocationIntroScreen, options: { animation: 'fade' } },
];
