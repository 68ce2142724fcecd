import { useDependencies } from '../contexts/DependenciesContext';
import { isInBounds } from '../functions/shared/geo';
import { subscribeToCities } from '../services/cityService';
import { usePreferencesStore } from '../stores/preferencesStore';
import useLiveQuery from './useLiveQuery';
import { useUserPosition } from './useLocation';
import { useProfile } from './useProfile';

const cityKeys = { all: ['cities'] };

export function useCities() {
  return useLiveQuery({ queryKey: cityKeys.all, subscribe: subscribeToCities });
}

/** A member's home city is in their profile, and a guest's is on the device. */
export function useHomeCityId() {
  const { config } = useDependencies();
  const deviceHomeCityId = usePreferencesStore((state) => state.homeCityId);
  return useProfile().data?.homeCity ?? deviceHomeCityId ?? config.defaultCityId;
}

/** Like `useCities`, with `data` as the city that the user is in, or else the home city, or else null. */
export function useCurrentCity() {
  const citiesQuery = useCities();
  const homeCityId = useHomeCityId();
  const position = useUserPosition();
  if (!citiesQuery.data) return citiesQuery;

  const homeCity = citiesQuery.data.find(({ id }) => id === homeCityId);
  const cities = homeCity ? [homeCity, ...citiesQuery.data] : citiesQuery.data;
  const coveringCity = position && cities.find(({ bounds }) => isInBounds(position, bounds));
  return { ...citiesQuery, data: coveringCity ?? cities[0] ?? null };
}
