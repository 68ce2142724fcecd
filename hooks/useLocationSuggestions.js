import { isInBounds } from '../functions/shared/geo';
import { subscribeToRecentPopups } from '../services/popupService';
import { listRecentLocations, toDeviceLocation } from '../utils/itemLocations';
import { useNearestAddress } from './useGeocoding';
import useLiveQuery from './useLiveQuery';
import { useUserId } from './useSession';

const popupKeys = { recent: (userId, businessId) => ['recentPopups', userId, businessId] };

/**
 * Returns the `{ lat, lng, label }` locations that a popup can take in one tap: `recentLocations`,
 * and `deviceLocation`, which is null unless the device's `position` is known and in `city`.
 */
export default function useLocationSuggestions(businessId, city, position) {
  const userId = useUserId();
  const { data: recentPopups = [] } = useLiveQuery({
    queryKey: popupKeys.recent(userId, businessId),
    subscribe: (firebase, observer) => subscribeToRecentPopups(firebase, businessId, observer),
  });
  const cityPosition = position && isInBounds(position, city.bounds) ? position : null;
  const nearestAddress = useNearestAddress(city.id, cityPosition);
  const recentLocations = listRecentLocations(recentPopups);
  return {
    recentLocations,
    deviceLocation: cityPosition && toDeviceLocation(cityPosition, { city, recentLocations, nearestAddress }),
  };
}
