import { useSyncExternalStore } from 'react';
import { isInForeground, subscribeToForeground } from '../utils/appState';

export default function useIsForeground() {
  return useSyncExternalStore(subscribeToForeground, isInForeground);
}
