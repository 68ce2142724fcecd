import { useCallback, useEffect, useState } from 'react';
import { useMapFocusStore } from '../../stores/mapFocusStore';
import useBackButton from '../useBackButton';

const NO_SELECTION = [];

/**
 * `selectedIds` are the markers of the preview card: one, or several that share a position.
 * Android's back button and a search for a neighborhood clear them.
 */
export default function useMarkerSelection() {
  const [selectedIds, setSelectedIds] = useState(NO_SELECTION);
  const [pageIndex, setPageIndex] = useState(0);
  const hasSelection = selectedIds.length > 0;

  const selectMarkerIds = useCallback((markerIds) => {
    setSelectedIds(markerIds);
    setPageIndex(0);
  }, []);
  const clearSelection = useCallback(() => setSelectedIds(NO_SELECTION), []);

  useEffect(() => useMapFocusStore.subscribe(clearSelection), [clearSelection]);
  useBackButton(hasSelection, clearSelection);

  return {
    selectedIds,
    pageIndex,
    hasSelection,
    selectMarkerIds,
    clearSelection,
    showNextPage: () => setPageIndex(pageIndex + 1),
  };
}
