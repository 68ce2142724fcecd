import { useMemo } from 'react';
import { useNowMs } from '../../contexts/ClockContext';
import { createNeighborhoodIndex, searchNeighborhoods } from '../../functions/shared/search';
import { useBlockedBusinessIds } from '../../hooks/useBlocks';
import { useUserPosition } from '../../hooks/useLocation';
import { listItemMatches } from '../../utils/searchResults';
import AppText from '../ui/AppText';
import EmptyState from '../ui/EmptyState';
import ErrorState from '../ui/ErrorState';
import ListRow from '../ui/ListRow';
import SkeletonRows from '../ui/SkeletonRows';
import HighlightedText from './HighlightedText';
import ItemResultRow from './ItemResultRow';
import LocalResultsBanner from './LocalResultsBanner';
import PlaceResultRow from './PlaceResultRow';
import ResultSection from './ResultSection';

/** `search` is the result of `useSearch` for `query`. */
export default function SearchResults({ city, query, search, onSelectBusiness, onSelectNeighborhood }) {
  const nowMs = useNowMs();
  const position = useUserPosition();
  const blockedBusinessIds = useBlockedBusinessIds();
  const neighborhoodIndex = useMemo(() => createNeighborhoodIndex(city.neighborhoods), [city.neighborhoods]);
  const results = search.results.filter(({ businessId }) => !blockedBusinessIds.has(businessId));
  const neighborhoodMatches = searchNeighborhoods(neighborhoodIndex, query);
  const itemMatches = listItemMatches(results, position, nowMs);
  const placeResults = results.filter(({ isProfileMatch }) => isProfileMatch);

  if (neighborhoodMatches.length + itemMatches.length + placeResults.length === 0) {
    if (search.isLoading) return <SkeletonRows />;
    if (search.isLocalOnly) return <ErrorState isCompact onRetry={search.retry} />;
    return (
      <EmptyState
        icon="search"
        title={`Nothing found for “${query}”`}
        message={`Try a place, a dish, a kind of event or a neighborhood in ${city.name}.`}
      />
    );
  }

  return (
    <>
      {search.isLocalOnly && <LocalResultsBanner onRetry={search.retry} />}
      <ResultSection
        title="Neighborhoods"
        items={neighborhoodMatches}
        initialCount={2}
        renderItem={({ neighborhood, terms }) => (
          <ListRow
            key={neighborhood.name}
            icon="map"
            title={<HighlightedText text={neighborhood.name} query={query} terms={terms} />}
            subtitle="Show on the map"
            onPress={() => onSelectNeighborhood(neighborhood)}
          />
        )}
      />
      <ResultSection
        title="Deals and events"
        items={itemMatches}
        initialCount={placeResults.length > 0 ? 3 : 10}
        renderItem={(match) => (
          <ItemResultRow
            key={match.item.id}
            match={match}
            query={query}
            onPress={() => onSelectBusiness(match.business.id)}
          />
        )}
      />
      <ResultSection
        title="Places"
        items={placeResults}
        initialCount={10}
        renderItem={(result) => (
          <PlaceResultRow
            key={result.businessId}
            result={result}
            query={query}
            onPress={() => onSelectBusiness(result.businessId)}
          />
        )}
      />
      {search.isTruncated && (
        <AppText variant="detail" color="textMuted" isCentered>
          These are the best matches. Add a word to narrow them down.
        </AppText>
      )}
    </>
  );
}
