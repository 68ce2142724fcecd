import { create } from 'zustand';
import { DEFAULT_FILTERS } from '../utils/map/filters';
import { subscribeToSignOut } from './sessionStore';

export const useMapFilterStore = create(() => DEFAULT_FILTERS);

export function updateMapFilters(changes) {
  useMapFilterStore.setState(changes);
}

/** Adds `value` to, or removes it from, the list that `field` names. */
export function toggleMapChip(field, value) {
  useMapFilterStore.setState(({ [field]: values }) => ({
    [field]: values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
  }));
}

/** Turns off every chip and switch, and keeps the time window. */
export function clearMapFilters() {
  useMapFilterStore.setState(({ windowKey }) => ({ ...DEFAULT_FILTERS, windowKey }));
}

// A guest follows nothing, so this filter would empty the map.
subscribeToSignOut(() => updateMapFilters({ isFollowingOnly: false }));
