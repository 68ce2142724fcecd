import DateTimePicker from '@react-native-community/datetimepicker';
import { randomUUID } from 'expo-crypto';
import { calendar } from './calendar';
import { location } from './location';
import { maps } from './maps';
import { network } from './network';
import { notifications } from './notifications';
import { passkeys } from './passkeys';
import { photoPicker } from './photoPicker';

/** The dependencies that every phone build shares, whichever backend it uses. */
export const deviceAdapters = {
  DateTimePicker,
  calendar,
  clock: { getNowMs: Date.now },
  createId: randomUUID,
  location,
  maps,
  network,
  notifications,
  passkeys,
  photoPicker,
};
