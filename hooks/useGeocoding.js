import { useMutation } from '@tanstack/react-query';
import { useDependencies } from '../contexts/DependenciesContext';
import { HOUR_MS } from '../functions/shared/durations';
import { geocode } from '../services/geocodingService';
import { applyTimeout } from '../services/requests';
import useDebouncedValue from './useDebouncedValue';
import useFetchQuery from './useFetchQuery';
import { useLocationPermission } from './useLocation';

const TYPING_DELAY_MS = 250;

const geocodingKeys = { request: (request) => ['geocode', request] };

function useGeocode(request, isEnabled) {
  return useFetchQuery({
    queryKey: geocodingKeys.request(request),
    fetchData: (firebase) => geocode(firebase, request),
    isEnabled,
    staleTime: HOUR_MS,
  });
}

/** `data` is `[{ kind, label, lat, lng }]`, and undefined while the user is still typing. */
export function useAddressSearch(cityId, query) {
  const isSettled = useDebouncedValue(query, TYPING_DELAY_MS) === query;
  const searchQuery = useGeocode({ cityId, query }, isSettled);
  return isSettled ? searchQuery : { ...searchQuery, isLoading: true };
}

/** Returns the label of the known address nearest to `position`, or undefined. `position` may be null. */
export function useNearestAddress(cityId, position) {
  return useGeocode({ cityId, position }, position !== null).data?.[0]?.label;
}

/** A mutation that asks for permission if needed, and resolves to a fresh `{ lat, lng }`, or null if denied. */
export function useLocateUser() {
  const { location } = useDependencies();
  const { requestPermission } = useLocationPermission();
  return useMutation({
    mutationFn: async () => ((await requestPermission()) === 'granted' ? applyTimeout(location.getPosition()) : null),
  });
}
