import EventEditorScreen from '../../screens/items/EventEditorScreen';
import EventsScreen from '../../screens/items/EventsScreen';
import ImHereScreen from '../../screens/items/ImHereScreen';
import PopupEditorScreen from '../../screens/items/PopupEditorScreen';
import PopupsScreen from '../../screens/items/PopupsScreen';
import SpecialEditorScreen from '../../screens/items/SpecialEditorScreen';
import SpecialsScreen from '../../screens/items/SpecialsScreen';

export default [
  { name: 'Specials', component: SpecialsScreen },
  { name: 'Events', component: EventsScreen },
  { name: 'Popups', component: PopupsScreen },
  { name: 'SpecialEditor', component: SpecialEditorScreen },
  { name: 'EventEditor', component: EventEditorScreen },
  { name: 'PopupEditor', component: PopupEditorScreen },
  { name: 'ImHere', component: ImHereScreen, isSheet: true },
];
