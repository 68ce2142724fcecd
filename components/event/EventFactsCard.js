import { useNavigation } from '@react-navigation/native';
import { formatInstant } from '../../functions/shared/cityTime';
import { describeBusiness } from '../../functions/shared/descriptions';
import { formatCover, formatDistance, formatTimeRange, joinDetails } from '../../functions/shared/formatting';
import { useUserPosition } from '../../hooks/useLocation';
import { measureDistanceMeters } from '../../utils/businessLocation';
import BusinessThumbnail from '../business/BusinessThumbnail';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

function describeCover(cover) {
  if (cover === null) return 'Cover not stated';
  return cover === 0 ? 'Free entry' : `${formatCover(cover)} cover`;
}

/** When, how much, where and whose. `location` is the result of `getEventLocation`. */
export default function EventFactsCard({ event, business, location }) {
  const navigation = useNavigation();
  const distanceMeters = measureDistanceMeters(useUserPosition(), location);
  return (
    <Card isList>
      <ListRow
        icon="time"
        title={formatInstant(event.startMs, business.timezone, 'dddd, MMM D')}
        subtitle={joinDetails(formatTimeRange(event, business.timezone), event.seriesId && 'Repeats weekly')}
      />
      <ListRow icon="ticket" title={describeCover(event.cover)} />
      {location && (
        <ListRow
          icon="location"
          title={location.label}
          subtitle={distanceMeters !== null && `${formatDistance(distanceMeters)} away`}
        />
      )}
      <ListRow
        leading={<BusinessThumbnail category={business.category} photoPath={business.photoUrls[0]} size={40} />}
        title={business.name}
        subtitle={describeBusiness(business)}
        onPress={() => navigation.navigate('Business', { businessId: business.id }, { pop: true })}
      />
    </Card>
  );
}
