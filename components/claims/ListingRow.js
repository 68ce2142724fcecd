import { describeBusiness } from '../../functions/shared/descriptions';
import BusinessThumbnail from '../business/BusinessThumbnail';
import ListRow from '../ui/ListRow';

/** Identifies a business by name and address. `business` may also be a claim's `listing` with a `name`. */
export default function ListingRow({ business, ...rowProps }) {
  return (
    <ListRow
      leading={<BusinessThumbnail category={business.category} photoPath={business.photoUrls?.[0]} size={52} />}
      title={business.name}
      subtitle={[describeBusiness(business), business.address].filter(Boolean).join('\n')}
      {...rowProps}
    />
  );
}
