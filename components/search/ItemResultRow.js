import { EVENT_TYPE_ICONS, SPECIAL_ICON } from '../../constants/categories';
import { joinDetails } from '../../functions/shared/formatting';
import BusinessRow from '../business/BusinessRow';
import HighlightedText from './HighlightedText';

/** `match` is an entry of `listItemMatches`. */
export default function ItemResultRow({ match, query, onPress }) {
  const { item, business, detail, status, distanceMeters, terms } = match;
  return (
    <BusinessRow
      category={business.category}
      photoPath={business.photoUrls[0]}
      icon={EVENT_TYPE_ICONS[item.type] ?? SPECIAL_ICON}
      title={<HighlightedText text={item.title} query={query} terms={terms} />}
      subtitle={<HighlightedText text={joinDetails(business.name, detail)} query={query} terms={terms} />}
      status={status}
      distanceMeters={distanceMeters}
      onPress={onPress}
    />
  );
}
