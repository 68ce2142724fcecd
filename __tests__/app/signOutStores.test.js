import { updateMapFilters, useMapFilterStore } from '../../stores/mapFilterStore';
import { setUserId } from '../../stores/sessionStore';

test('signing out turns off the Following filter', () => {
  setUserId('member');
  updateMapFilters({ isFollowingOnly: true });

  setUserId(null);

  expect(useMapFilterStore.getState().isFollowingOnly).toBe(false);
});
