import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNowMs } from '../../contexts/ClockContext';
import { getBusinessPosition, isBusinessLive, isMobileBusiness } from '../../functions/shared/businesses';
import { describeBusiness } from '../../functions/shared/descriptions';
import { formatDistance, joinDetails } from '../../functions/shared/formatting';
import useExternalActions from '../../hooks/useExternalActions';
import { useUserPosition } from '../../hooks/useLocation';
import { measureDistanceMeters } from '../../utils/businessLocation';
import { describeClosedDates } from '../../utils/businessPage';
import { getBusinessStatus } from '../../utils/statusLabels';
import ClaimCard from '../claims/ClaimCard';
import BusinessPreferenceRows from '../following/BusinessPreferenceRows';
import FollowButton from '../following/FollowButton';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import SavedDataBanner from '../ui/SavedDataBanner';
import Section from '../ui/Section';
import ActionPair from './ActionPair';
import CoverScreen from './CoverScreen';
import DetailsSection from './DetailsSection';
import EventsSection from './EventsSection';
import HeroStatus from './HeroStatus';
import HiddenBanner from './HiddenBanner';
import HoursCard from './HoursCard';
import LiveBanner from './LiveBanner';
import MediaSections from './MediaSections';
import PopupsSection from './PopupsSection';
import ReportRow from './ReportRow';
import SpecialsSections from './SpecialsSections';

/** `query` is the result of `useBusinessPage`, with a business. */
export default function BusinessPage({ query }) {
  const business = query.data;
  const nowMs = useNowMs();
  const { shareBusiness } = useExternalActions();
  const [areHoursExpanded, setAreHoursExpanded] = useState(false);
  const position = getBusinessPosition(business, nowMs);
  const distanceMeters = measureDistanceMeters(useUserPosition(), position);
  const closedDatesLabel = describeClosedDates(business, nowMs);
  const hasHours = business.hours.length > 0 && !isMobileBusiness(business);

  const heroDetails = (
    <>
      <AppText color="onBrandMuted">
        {joinDetails(describeBusiness(business), distanceMeters !== null && formatDistance(distanceMeters))}
      </AppText>
      <HeroStatus
        status={getBusinessStatus(business, nowMs)}
        isExpanded={areHoursExpanded}
        accessibilityHint="Shows the week’s hours"
        onPress={hasHours ? () => setAreHoursExpanded(!areHoursExpanded) : undefined}
      />
    </>
  );

  return (
    <CoverScreen
      title={business.name}
      category={business.category}
      photoPath={business.photoUrls[0]}
      heroDetails={heroDetails}
      onShare={business.hidden ? undefined : () => shareBusiness(business)}
    >
      <View style={styles.summary}>
        {hasHours && areHoursExpanded && <HoursCard business={business} />}
        <SavedDataBanner query={query} />
        <HiddenBanner content={business} />
        <ActionPair position={position} label={business.name}>
          <FollowButton business={business} />
        </ActionPair>
        {isBusinessLive(business, nowMs) && <LiveBanner business={business} />}
        {closedDatesLabel && <Banner icon="close-circle" color="error" title={closedDatesLabel} />}
      </View>
      <PopupsSection business={business} />
      <SpecialsSections business={business} />
      <EventsSection business={business} />
      <MediaSections business={business} />
      {hasHours && (
        <Section title="Hours">
          <HoursCard business={business} />
        </Section>
      )}
      <DetailsSection business={business} />
      <ClaimCard business={business} />
      <Card isList>
        <BusinessPreferenceRows business={business} />
        <ReportRow
          title="Report this place"
          subtitle="Wrong details or owner, or closed"
          report={{ businessId: business.id, targetType: 'business', targetId: business.id }}
        />
      </Card>
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
});
