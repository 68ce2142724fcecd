import { create } from 'zustand';

/** `permission` is null until the system has answered. */
export const useLocationStore = create(() => ({ permission: null, position: null }));

export function setLocationPermission(permission) {
  useLocationStore.setState(permission === 'granted' ? { permission } : { permission, position: null });
}

export function setUserPosition(position) {
  useLocationStore.setState({ position });
}
