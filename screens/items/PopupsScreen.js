import { StyleSheet } from 'react-native';
import DatedItemList from '../../components/items/DatedItemList';
import ImHereButton from '../../components/items/ImHereButton';
import { MAX_POPUP_DAYS_AHEAD } from '../../functions/shared/limits';
import { useOwnedItems } from '../../hooks/useOwnedItems';

const EMPTY_CONTENT = {
  title: 'No stops planned',
  message: `Put yourself on the map where you are now, or plan stops up to ${MAX_POPUP_DAYS_AHEAD} days ahead.`,
};

export default function PopupsScreen({ route }) {
  const query = useOwnedItems('popups', route.params.businessId);
  const { data } = query;
  return (
    <DatedItemList
      title="Pop-up locations"
      collectionName="popups"
      query={query}
      emptyContent={EMPTY_CONTENT}
      secondaryAction={
        data && <ImHereButton business={data.business} popups={data.items} variant="secondary" style={styles.button} />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
