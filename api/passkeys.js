import { create, get, isSupported } from 'react-native-passkeys';

export const passkeys = { isSupported, create, get };
