import { subscribeToProfile, updateProfile } from '../services/profileService';
import useLiveQuery from './useLiveQuery';
import { useUserId } from './useSession';
import useWrite from './useWrite';

const profileKeys = { detail: (userId) => ['profile', userId] };

export function useProfile() {
  const userId = useUserId();
  return useLiveQuery({
    queryKey: profileKeys.detail(userId),
    subscribe: (firebase, observer) => subscribeToProfile(firebase, userId, observer),
    isEnabled: userId !== null,
  });
}

export function useUpdateProfile(options) {
  const userId = useUserId();
  return useWrite((firebase, changes) => updateProfile(firebase, userId, changes), options);
}
