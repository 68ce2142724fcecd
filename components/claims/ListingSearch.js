import { useState } from 'react';
import { isSearchable } from '../../functions/shared/searchQuery';
import { useCurrentCity } from '../../hooks/useCities';
import { useSearch } from '../../hooks/useSearch';
import LocalResultsBanner from '../search/LocalResultsBanner';
import SearchField from '../search/SearchField';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import ExpandableList from '../ui/ExpandableList';
import SkeletonRows from '../ui/SkeletonRows';
import ListingRow from './ListingRow';

const INITIAL_RESULT_COUNT = 6;

/**
 * Finds a listing in the current city by name. `introduction` shows before there is a query, and
 * `renderFooter(query)` follows the results.
 */
export default function ListingSearch({ introduction, renderFooter, onSelect }) {
  const city = useCurrentCity().data;
  const [text, setText] = useState('');
  const { results, isLoading, isLocalOnly, retry } = useSearch(city?.id, text);
  const query = text.trim();
  const businesses = results.filter(({ isProfileMatch }) => isProfileMatch).map(({ business }) => business);

  function renderBusiness(business) {
    const badge = business.claimed ? <Badge label="Claimed" /> : undefined;
    return <ListingRow key={business.id} business={business} accessory={badge} onPress={() => onSelect(business)} />;
  }

  function renderResults() {
    if (businesses.length > 0) {
      return (
        <Card isList>
          <ExpandableList
            items={businesses}
            initialCount={INITIAL_RESULT_COUNT}
            noun="listings"
            renderItem={renderBusiness}
          />
        </Card>
      );
    }
    if (isLoading) return <SkeletonRows rowCount={3} />;
    return (
      <EmptyState
        isCompact
        icon="search"
        title={`No listing for “${query}”`}
        message="Check the spelling, or try one word of the name."
      />
    );
  }

  return (
    <>
      <SearchField
        label="Search by business name"
        placeholder={city ? `Business name in ${city.name}` : 'Business name'}
        value={text}
        onChangeText={setText}
        isLoading={isLoading}
        autoCapitalize="words"
      />
      {isLocalOnly && <LocalResultsBanner onRetry={retry} />}
      {isSearchable(query) ? renderResults() : introduction}
      {renderFooter?.(query)}
    </>
  );
}
