import ListingSearch from '../../components/claims/ListingSearch';
import OwnerBenefits from '../../components/claims/OwnerBenefits';
import Card from '../../components/ui/Card';
import ListRow from '../../components/ui/ListRow';
import Screen from '../../components/ui/Screen';

export default function FindBusinessScreen({ navigation }) {
  function renderAddRow(query) {
    return (
      <Card isList>
        <ListRow
          icon="add"
          title="Add a new listing"
          subtitle="If your business isn’t on Flambeau yet"
          onPress={() => navigation.navigate('NewListing', { name: query })}
        />
      </Card>
    );
  }

  return (
    <Screen overline="It may already be on the map" title="Find your business">
      <ListingSearch
        introduction={<OwnerBenefits />}
        renderFooter={renderAddRow}
        onSelect={({ id }) => navigation.navigate('Claim', { businessId: id })}
      />
    </Screen>
  );
}
