import BusinessScreen from '../../screens/business/BusinessScreen';
import GalleryScreen from '../../screens/business/GalleryScreen';
import EventScreen from '../../screens/event/EventScreen';

export default [
  { name: 'Business', component: BusinessScreen, path: 'business/:businessId' },
  { name: 'Event', component: EventScreen, path: 'event/:eventId' },
  { name: 'Gallery', component: GalleryScreen, options: { animation: 'fade' } },
];
