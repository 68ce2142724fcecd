import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import InlineError from '../ui/InlineError';
import ListingRow from './ListingRow';

/** Warns that a new listing may duplicate `listings`. `onSelect` receives one of them. */
export default function SimilarListings({ listings, message, onSelect }) {
  const { colors } = useTheme();
  if (listings.length === 0) return null;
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
