import { createFakePermission } from './fakePermission.js';

const FRENCH_QUARTER = { lat: 29.9577, lng: -90.0648 };

export function createFakeLocation({ permission = 'granted', promptAnswer, position = FRENCH_QUARTER } = {}) {
  return {
    ...createFakePermission(permission, promptAnswer),
    getPosition: async () => position,
    async watchPosition(onPosition) {
      onPosition(position);
      return () => {};
    },
  };
}
