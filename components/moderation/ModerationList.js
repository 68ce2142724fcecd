import AppText from '../ui/AppText';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import QueryView from '../ui/QueryView';
import SavedDataBanner from '../ui/SavedDataBanner';
import SkeletonRows from '../ui/SkeletonRows';

/** Renders `children(rows)` or a tab's other states. `limitNotice` follows a list that its query cut short. */
export default function ModerationList({ query, emptyState, limitNotice, children }) {
  return (
    <>
      <SavedDataBanner query={query} />
      <QueryView
        query={query}
        skeleton={
          <Card>
            <SkeletonRows rowCount={3} />
          </Card>
        }
      >
        {(rows) => (rows.length > 0 ? children(rows) : <EmptyState hasMarkers={false} {...emptyState} />)}
      </QueryView>
      {Boolean(limitNotice) && (
        <AppText variant="detail" color="textMuted" isCentered>
          {limitNotice}
        </AppText>
      )}
    </>
  );
}
