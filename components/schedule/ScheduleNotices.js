import { StyleSheet, View } from 'react-native';
import Banner from '../ui/Banner';
import SavedDataBanner from '../ui/SavedDataBanner';

/** The offline banner of `query`, and one notice for each of `removedEvents`. */
export default function ScheduleNotices({ query, removedEvents }) {
  return (
    <View>
      <SavedDataBanner query={query} style={styles.notice} />
      {removedEvents.map(({ id, title, businessName }) => (
        <Banner
          key={id}
          icon="trash"
          color="error"
          title="Event removed"
          message={`${businessName} took down “${title}”.`}
          style={styles.notice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 10 },
});
