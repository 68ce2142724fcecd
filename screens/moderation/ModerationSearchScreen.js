import ListingSearch from '../../components/claims/ListingSearch';
import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';

export default function ModerationSearchScreen({ navigation }) {
  return (
    <Screen overline="Moderation" title="Find a business">
      <ListingSearch
        introduction={
          <EmptyState
            isCompact
            icon="storefront"
            title="Review any listing"
            message="Hide its content, end its broadcast or remove an owner. Search leaves out hidden listings."
          />
        }
        onSelect={({ id }) => navigation.navigate('ModerateBusiness', { businessId: id })}
      />
    </Screen>
  );
}
