import { useOwnedBusinesses } from '../../hooks/useBusinesses';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';

const SOLE_OWNER_ROW = {
  iconColor: 'error',
  subtitle: 'Becomes unclaimed. The listing stays, without its specials, photos and upcoming events.',
};
const CO_OWNER_ROW = { subtitle: 'Stays as it is, with its other owners.' };

/** What deleting the account does to each business that the user owns. */
export default function OwnershipConsequences() {
  const businesses = useOwnedBusinesses().data;
  if (!businesses?.length) return null;
  return (
    <Section title={businesses.length === 1 ? 'Your business' : 'Your businesses'}>
      <Card isList>
        {businesses.map(({ id, name, ownerIds }) => (
          <ListRow key={id} icon="storefront" title={name} {...(ownerIds.length > 1 ? CO_OWNER_ROW : SOLE_OWNER_ROW)} />
        ))}
      </Card>
    </Section>
  );
}
