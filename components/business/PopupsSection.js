import { POPUP_ICON } from '../../constants/categories';
import { isMobileBusiness } from '../../functions/shared/businesses';
import { useUpcomingItems } from '../../hooks/useDetailPages';
import useExternalActions from '../../hooks/useExternalActions';
import { listSeriesEntries } from '../../utils/businessPage';
import ExpandableList from '../ui/ExpandableList';
import IconButton from '../ui/IconButton';
import Section from '../ui/Section';
import EmptySectionCard from './EmptySectionCard';
import PopupRow from './PopupRow';

/** Renders nothing for a business with a fixed address and no popups. */
export default function PopupsSection({ business }) {
  const { openDirections } = useExternalActions();
  const entries = listSeriesEntries(useUpcomingItems('popups', business), business);
  const isMobile = isMobileBusiness(business);
  if (!isMobile && entries.length === 0) return null;

  function renderEntry({ item: popup, notice }) {
    const directionsButton = (
      <IconButton
        icon="navigate-outline"
        color="link"
        label={`Directions to ${popup.label}`}
        onPress={() => openDirections(popup, business.name)}
      />
    );
    return <PopupRow key={popup.id} popup={popup} business={business} notice={notice} accessory={directionsButton} />;
  }

  return (
    <Section title={isMobile ? 'Where to find us' : 'Pop-ups'}>
      {entries.length === 0 && (
        <EmptySectionCard icon={POPUP_ICON} title="No stops planned" subtitle="Follow to hear when they go live" />
      )}
      <ExpandableList items={entries} initialCount={3} noun="stops" renderItem={renderEntry} />
    </Section>
  );
}
