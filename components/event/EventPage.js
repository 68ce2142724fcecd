import { EVENT_TYPE_ICONS } from '../../constants/categories';
import { useNowMs } from '../../contexts/ClockContext';
import { joinDetails } from '../../functions/shared/formatting';
import { EVENT_TYPE_LABELS } from '../../functions/shared/labels';
import { getEffectiveStatus } from '../../functions/shared/savedEvents';
import useExternalActions from '../../hooks/useExternalActions';
import { useIsEventSaved } from '../../hooks/useSavedEvents';
import { getEventLocation } from '../../utils/businessLocation';
import { getEventStatus } from '../../utils/itemStatus';
import ActionPair from '../business/ActionPair';
import CoverScreen from '../business/CoverScreen';
import HeroStatus from '../business/HeroStatus';
import HiddenBanner from '../business/HiddenBanner';
import ReportRow from '../business/ReportRow';
import EventPlanningRows from '../schedule/EventPlanningRows';
import SaveButton from '../schedule/SaveButton';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import Section from '../ui/Section';
import EventFactsCard from './EventFactsCard';
import OtherDatesSection from './OtherDatesSection';

const EXCEPTION_TITLES = { cancelled: 'This event was cancelled', closed: 'This place is closed that day' };

export default function EventPage({ event, business, isShowingSavedData }) {
  const nowMs = useNowMs();
  const isSaved = useIsEventSaved(event.id);
  const { shareEvent } = useExternalActions();
  const location = getEventLocation(event, business);
  const effectiveStatus = getEffectiveStatus(event, business);
  const exceptionTitle = EXCEPTION_TITLES[effectiveStatus];
  const isAttendable = effectiveStatus === 'scheduled' && event.endMs > nowMs;

  const heroDetails = (
    <>
      <AppText color="onBrandMuted">{joinDetails(EVENT_TYPE_LABELS[event.type], business.name)}</AppText>
      <HeroStatus status={getEventStatus(event, business, nowMs)} />
    </>
  );
  // A member can still remove an event that nobody can attend.
  const footer = (isAttendable || isSaved) && (
    <ActionPair position={isAttendable ? location : null} label={business.name}>
      <SaveButton event={event} business={business} />
    </ActionPair>
  );

  return (
    <CoverScreen
      title={event.title}
      category={business.category}
      icon={EVENT_TYPE_ICONS[event.type]}
      photoPath={event.photoUrl ?? business.photoUrls[0]}
      heroDetails={heroDetails}
      onShare={event.hidden ? undefined : () => shareEvent(event, business)}
      footer={footer}
    >
      {isShowingSavedData && <Banner icon="cloud-offline" title="Showing saved data" />}
      <HiddenBanner content={event} />
      {exceptionTitle && <Banner icon="close-circle" color="error" title={exceptionTitle} />}
      <EventFactsCard event={event} business={business} location={location} />
      {event.description !== '' && (
        <Section title="About">
          <AppText selectable variant="paragraph">
            {event.description}
          </AppText>
        </Section>
      )}
      <EventPlanningRows event={event} business={business} />
      {Boolean(event.seriesId) && <OtherDatesSection event={event} business={business} />}
      <Card isList>
        <ReportRow
          title="Report this event"
          subtitle="Wrong details, or it isn’t happening"
          report={{ businessId: business.id, targetType: 'event', targetId: event.id }}
        />
      </Card>
    </CoverScreen>
  );
}
