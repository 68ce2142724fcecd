import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_STYLES, POPUP_ICON, SPECIAL_ICON } from '../../constants/categories';
import { useNowMs } from '../../contexts/ClockContext';
import { getDashboardSummaries } from '../../utils/dashboardSummaries';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import ManageTile from './ManageTile';

const { bar, food_truck: foodTruck, market, popup, restaurant, venue } = CATEGORY_STYLES;

const TILES = [
  { route: 'Specials', title: 'Specials', summaryKey: 'specials', icon: SPECIAL_ICON, color: restaurant.color },
  { route: 'Events', title: 'Events', summaryKey: 'events', icon: 'calendar', color: venue.color },
  { route: 'Popups', title: 'Pop-ups', summaryKey: 'popups', icon: POPUP_ICON, color: foodTruck.color },
  { route: 'HoursEditor', title: 'Hours', summaryKey: 'hours', icon: 'time', color: bar.color },
  { route: 'PhotosEditor', title: 'Photos', summaryKey: 'photos', icon: 'images', color: popup.color },
  { route: 'MenuEditor', title: 'Menu', summaryKey: 'menu', icon: 'reader', color: market.color },
];

export default function ManageSection({ business }) {
  const navigation = useNavigation();
  const summaries = getDashboardSummaries(business, useNowMs());
  const openRoute = (route) => navigation.navigate(route, { businessId: business.id });

  return (
    <Section title="Manage">
      <View style={styles.grid}>
        {TILES.map(({ route, summaryKey, ...tileProps }) => (
          <ManageTile key={route} summary={summaries[summaryKey]} onPress={() => openRoute(route)} {...tileProps} />
        ))}
      </View>
      <Card isList>
        <ListRow
          icon="storefront"
          title="Edit profile"
          subtitle="Name, address, tags and contact"
          onPress={() => openRoute('BusinessProfileEditor')}
        />
        <ListRow
          icon="calendar-clear"
          title="Closed dates"
          subtitle={summaries.closedDates}
          onPress={() => openRoute('ClosedDates')}
        />
        <ListRow icon="people" title="Co-owners" subtitle={summaries.owners} onPress={() => openRoute('CoOwners')} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
