import { create } from 'zustand';

/** `focus` is `{ bounds: { north, south, east, west } }`, an area that another screen asked the map to show. */
export const useMapFocusStore = create(() => ({ focus: null }));

export function setMapFocus(focus) {
  useMapFocusStore.setState({ focus });
}
