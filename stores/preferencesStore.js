import { createPersistedStore } from './createPersistedStore';

/** Settings of this device. `themePreference` is 'system', 'light' or 'dark'. */
export const usePreferencesStore = createPersistedStore('preferences', () => ({
  themePreference: 'system',
  homeCityId: null,
  hasSeenLocationIntro: false,
}));

export function updatePreferences(changes) {
  usePreferencesStore.setState(changes);
}
