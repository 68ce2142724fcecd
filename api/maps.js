import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

export const maps = { MapView, Marker, provider: PROVIDER_GOOGLE };
