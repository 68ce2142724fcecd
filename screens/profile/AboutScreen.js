import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Icon from '../../components/ui/Icon';
import ListRow from '../../components/ui/ListRow';
import QueryView from '../../components/ui/QueryView';
import Screen from '../../components/ui/Screen';
import Section from '../../components/ui/Section';
import SkeletonRows from '../../components/ui/SkeletonRows';
import { RADIUS } from '../../constants/layout';
import { useCities } from '../../hooks/useCities';
import useOpenWebPage from '../../hooks/useOpenWebPage';

const PAGES = [
  { path: '/terms', icon: 'document-text', title: 'Terms of use' },
  { path: '/privacy', icon: 'lock-closed', title: 'Privacy' },
  { path: '/contact', icon: 'chatbubble-ellipses', title: 'Contact us' },
];

function renderCityCredits({ id, name, credits }) {
  return (
    <Card key={id} style={styles.credits}>
      <AppText variant="rowTitle">{name}</AppText>
      {credits.map((credit) => (
        <AppText key={credit} color="textMuted">
          {credit}
        </AppText>
      ))}
    </Card>
  );
}

export default function AboutScreen() {
  const citiesQuery = useCities();
  const openWebPage = useOpenWebPage();

  return (
    <Screen title="About">
      <View style={styles.introduction}>
        <Image aria-hidden source={require('../../assets/icon.png')} style={styles.appIcon} />
        <AppText role="heading" variant="title">
          Flambeau
        </AppText>
        <AppText variant="paragraph" color="textMuted" isCentered>
          What’s on near you, right now. Named after the torches that light New Orleans night parades.
        </AppText>
      </View>
      <Card isList>
        {PAGES.map(({ path, ...row }) => (
          <ListRow
            key={path}
            role="link"
            accessory={<Icon name="open-outline" size={18} color="textMuted" />}
            onPress={() => openWebPage(path)}
            {...row}
          />
        ))}
      </Card>
      <Section title="Data credits">
        <AppText color="textMuted">Owners post their own specials and events. Some places come from open data.</AppText>
        <QueryView query={citiesQuery} skeleton={<SkeletonRows rowCount={1} />} isCompact>
          {(cities) => cities.filter(({ credits }) => credits.length > 0).map(renderCityCredits)}
        </QueryView>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 16, paddingTop: 8, alignItems: 'center', gap: 6 },
  appIcon: { width: 84, height: 84, marginBottom: 6, borderRadius: RADIUS.large },
  credits: { gap: 6 },
});
