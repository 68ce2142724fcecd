import { useMemo } from 'react';
import { useNowMs } from '../../contexts/ClockContext';
import { findNeighborhood, isInBounds } from '../../functions/shared/geo';
import { selectMarkers, selectRows } from '../../utils/map/markers';
import { findCityInView, getBoundsCenter } from '../../utils/map/viewport';
import { useBlockedBusinessIds } from '../useBlocks';
import { useCities } from '../useCities';
import { useFollowedBusinessIds } from '../useFollows';
import { useUserPosition } from '../useLocation';
import { useMapBusinesses } from './useMapBusinesses';
import useMapFilters from './useMapFilters';

// Further out, the map shows several neighborhoods and takes the city's name.
const MIN_NEIGHBORHOOD_ZOOM = 13.5;

/** Returns what the map shows in `bounds`. `city` is null outside every covered city. */
export default function useMapContent(currentCity, { bounds, zoom }) {
  const cities = useCities().data;
  const city = useMemo(() => findCityInView([currentCity, ...cities], bounds), [currentCity, cities, bounds]);
  const { timezone } = city ?? currentCity;
  const nowMs = useNowMs();
  const filters = useMapFilters(timezone);
  const followedIds = useFollowedBusinessIds();
  const blockedIds = useBlockedBusinessIds();
  const position = useUserPosition();
  const query = useMapBusinesses({ cityId: city?.id ?? null, bounds, shouldIncludeAll: filters.categories.length > 0 });
  const { businesses } = query;

  const markers = useMemo(
    () => selectMarkers(businesses, { filters, followedIds, blockedIds, nowMs, timezone }),
    [businesses, filters, followedIds, blockedIds, nowMs, timezone],
  );

  const userPosition = position && city && isInBounds(position, city.bounds) ? position : null;
  const rows = useMemo(
    () => selectRows(markers, bounds, userPosition ?? getBoundsCenter(bounds)),
    [markers, bounds, userPosition],
  );

  const neighborhood = useMemo(
    () => (city && zoom >= MIN_NEIGHBORHOOD_ZOOM ? findNeighborhood(city, getBoundsCenter(bounds)) : null),
    [city, bounds, zoom],
  );

  return { city, timezone, areaName: (neighborhood ?? city)?.name, filters, query, markers, rows, userPosition };
}
