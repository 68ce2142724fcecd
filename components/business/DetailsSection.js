import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import useExternalActions from '../../hooks/useExternalActions';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import LinkRow from './LinkRow';

/** The address, phone, website and tags. Renders nothing when the business has none of them. */
export default function DetailsSection({ business }) {
  const { colors } = useTheme();
  const { callPhone, openDirections } = useExternalActions();
  const { address, neighborhood, phone, website, tags } = business;
  if (!address && !phone && !website && tags.length === 0) return null;

  return (
    <Section title="Details">
      <Card isList>
        {Boolean(address) && (
          <ListRow
            icon="location"
            title={address}
            subtitle={neighborhood}
            accessibilityHint="Opens directions"
            onPress={() => openDirections(business, business.name)}
          />
        )}
        {Boolean(phone) && <ListRow icon="call" title="Call" subtitle={phone} onPress={() => callPhone(phone)} />}
        {Boolean(website) && <LinkRow icon="globe" title="Website" url={website} />}
        {tags.length > 0 && (
          <View style={styles.tags}>
            {[...new Set(tags)].map((tag) => (
              <View key={tag} style={[styles.tag, { backgroundColor: colors.surfaceTinted }]}>
                <AppText variant="detail">{tag}</AppText>
              </View>
            ))}
          </View>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  tags: { paddingVertical: 8, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.pill },
});
