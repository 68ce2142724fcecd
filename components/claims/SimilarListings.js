import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import InlineError from '../ui/InlineError';
import ListingRow from './ListingRow';

/** Warns that a new listing may be a duplicate. `query` is from useSimilarListings, and `onSelect` receives a listing. */
export default function SimilarListings({ query: { listings, error, retry }, message, onSelect }) {
  const { colors } = useTheme();
  if (listings.length === 0) {
    return (
      error && (
        <Banner
          icon="warning"
          title="We couldn’t check for similar listings"
          action={{ label: 'Try again', onPress: retry }}
        />
      )
    );
  }
  return (
    <Card isList style={[styles.card, { borderColor: colors.warning }]}>
      <View style={styles.heading}>
        <InlineError icon="warning" color="warning" message="This may already be listed" />
        <AppText color="textMuted">{message}</AppText>
      </View>
      {listings.map((business) => (
        <ListingRow key={business.id} business={business} onPress={() => onSelect(business)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1 },
  heading: { paddingTop: 8, paddingBottom: 2, gap: 4 },
});
