import { useNowMs } from '../../contexts/ClockContext';
import { getBusinessPosition, isBusinessLive } from '../../functions/shared/businesses';
import { describeBusiness } from '../../functions/shared/descriptions';
import { joinDetails } from '../../functions/shared/formatting';
import { listTerms } from '../../functions/shared/searchQuery';
import { useUserPosition } from '../../hooks/useLocation';
import { measureDistanceMeters } from '../../utils/businessLocation';
import { getBusinessStatus } from '../../utils/statusLabels';
import BusinessRow from '../business/BusinessRow';
import HighlightedText from './HighlightedText';

export default function PlaceResultRow({ result: { business, terms }, query, onPress }) {
  const nowMs = useNowMs();
  const position = useUserPosition();
  const matchingTag = business.tags.find((tag) => listTerms(tag).some((term) => terms.includes(term)));
  return (
    <BusinessRow
      category={business.category}
      photoPath={business.photoUrls[0]}
      title={<HighlightedText text={business.name} query={query} terms={terms} />}
      subtitle={
        <HighlightedText text={joinDetails(describeBusiness(business), matchingTag)} query={query} terms={terms} />
      }
      status={getBusinessStatus(business, nowMs)}
      distanceMeters={measureDistanceMeters(position, getBusinessPosition(business, nowMs))}
      isLive={isBusinessLive(business, nowMs)}
      onPress={onPress}
    />
  );
}
