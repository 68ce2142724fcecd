import { useMemo } from 'react';
import FollowingNotices from '../../components/following/FollowingNotices';
import FollowRow from '../../components/following/FollowRow';
import MemberListEmptyState from '../../components/MemberListEmptyState';
import ListHeading from '../../components/ui/ListHeading';
import QueryView from '../../components/ui/QueryView';
import RowList from '../../components/ui/RowList';
import SavedDataBanner from '../../components/ui/SavedDataBanner';
import Screen from '../../components/ui/Screen';
import SkeletonRows from '../../components/ui/SkeletonRows';
import { useNowMs } from '../../contexts/ClockContext';
import { formatCount, joinDetails } from '../../functions/shared/formatting';
import { useFollowedBusinesses, useUnfollowWithUndo } from '../../hooks/useFollows';
import { useUserId } from '../../hooks/useSession';
import { buildFollowingRows } from '../../utils/followingRows';

export default function FollowingScreen() {
  const isGuest = useUserId() === null;
  const nowMs = useNowMs();
  const query = useFollowedBusinesses();
  const unfollowWithUndo = useUnfollowWithUndo();
  const rows = useMemo(() => buildFollowingRows(query.data ?? [], nowMs), [query.data, nowMs]);

  if (!isGuest && !query.data) {
    return (
      <Screen title="Following" overline="Your places">
        <QueryView query={query} skeleton={<SkeletonRows hasCards />} />
      </Screen>
    );
  }

  if (rows.length === 0) {
    return (
      <Screen title="Following" overline="No places yet">
        <SavedDataBanner query={query} />
        <MemberListEmptyState
          icon="heart"
          title="Follow your favorite places."
          message="Tap Follow on a bar, truck or pop-up to hear the moment it goes live."
          signInLabel="Sign in to see your places"
        />
      </Screen>
    );
  }

  function renderRow(row) {
    if (row.type === 'section') return <ListHeading title={row.title} />;
    return <FollowRow row={row} onUnfollow={(follow, name) => unfollowWithUndo(follow, `Unfollowed ${name}`)} />;
  }

  const liveCount = rows.filter(({ state }) => state === 'live').length;
  return (
    <Screen
      title="Following"
      overline={joinDetails(formatCount(query.data.length, 'place'), liveCount > 0 && `${liveCount} live now`)}
    >
      {(contentContainerStyle) => (
        <RowList
          rows={rows}
          renderRow={renderRow}
          header={<FollowingNotices query={query} />}
          contentContainerStyle={contentContainerStyle}
        />
      )}
    </Screen>
  );
}
