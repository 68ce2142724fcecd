import MemberListEmptyState from '../../components/MemberListEmptyState';
import ScheduleDays from '../../components/schedule/ScheduleDays';
import ScheduleNotices from '../../components/schedule/ScheduleNotices';
import ScheduleSkeleton from '../../components/schedule/ScheduleSkeleton';
import QueryView from '../../components/ui/QueryView';
import Screen from '../../components/ui/Screen';
import useRemovalNotices from '../../hooks/useRemovalNotices';
import { useSavedEvents } from '../../hooks/useSavedEvents';
import { useUserId } from '../../hooks/useSession';

const NO_SAVED_EVENTS = [];

export default function ScheduleScreen() {
  const isGuest = useUserId() === null;
  const query = useSavedEvents();
  const savedEvents = query.data ?? NO_SAVED_EVENTS;
  const notices = <ScheduleNotices query={query} removedEvents={useRemovalNotices(savedEvents)} />;

  if (savedEvents.some(({ status }) => status !== 'removed')) {
    return <ScheduleDays savedEvents={savedEvents} notices={notices} />;
  }

  if (!isGuest && !query.data) {
    return (
      <Screen title="Schedule" overline="Your saved events">
        <QueryView query={query} skeleton={<ScheduleSkeleton />} />
      </Screen>
    );
  }

  return (
    <Screen title="Schedule" overline="Nothing saved yet">
      {notices}
      <MemberListEmptyState
        icon="bookmark"
        title="Save events to build your night."
        message="Tap the bookmark on any event and it will wait for you here."
        signInLabel="Sign in to see your saved events"
      />
    </Screen>
  );
}
