import { useMemo } from 'react';
import { useNowMs } from '../../contexts/ClockContext';
import { useMapFilterStore } from '../../stores/mapFilterStore';
import { resolveWindowKey } from '../../utils/map/filters';

/** Returns the map's filters, in which a picked day lasts until it has passed in `timezone`. */
export default function useMapFilters(timezone) {
  const filters = useMapFilterStore();
  const windowKey = resolveWindowKey(filters.windowKey, useNowMs(), timezone);
  return useMemo(() => ({ ...filters, windowKey }), [filters, windowKey]);
}
