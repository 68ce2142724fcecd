import { useNavigation } from '@react-navigation/native';
import { MAX_LOG_ENTRY_COUNT, TARGET_TYPES } from '../../constants/moderation';
import { useNowMs } from '../../contexts/ClockContext';
import { formatAge, joinDetails } from '../../functions/shared/formatting';
import { useModerationLog } from '../../hooks/useModeration';
import Card from '../ui/Card';
import ExpandableList from '../ui/ExpandableList';
import ListRow from '../ui/ListRow';
import ModerationList from './ModerationList';

const INITIAL_ENTRY_COUNT = 25;

const EMPTY_STATE = {
  icon: 'time',
  title: 'Nothing logged yet',
  message: 'Each decision is recorded here, with who made it.',
};

const ACTION_STYLES = {
  approve_claim: { label: 'Claim approved', icon: 'checkmark-circle', color: 'success' },
  reject_claim: { label: 'Claim rejected', icon: 'close-circle', color: 'error' },
  hide: { label: 'hidden', icon: 'eye-off', color: 'warning' },
  unhide: { label: 'unhidden', icon: 'eye', color: 'success' },
  end_broadcast: { label: 'Broadcast ended', icon: 'stop-circle', color: 'error' },
  revoke_owner: { label: 'Owner removed', icon: 'person-remove', color: 'error' },
  close_report: { label: 'Report closed', icon: 'flag', color: 'link' },
};

function getTitle({ action, targetType }) {
  const { label } = ACTION_STYLES[action];
  return action === 'hide' || action === 'unhide' ? `${TARGET_TYPES[targetType].label} ${label}` : label;
}

function getSubtitle({ businessName, targetSummary, reason, moderatorName, createdAtMs }, nowMs) {
  const lines = [
    joinDetails(businessName, targetSummary !== businessName && targetSummary),
    reason && `“${reason}”`,
    joinDetails(`By ${moderatorName ?? 'a former moderator'}`, formatAge(createdAtMs, nowMs)),
  ];
  return lines.filter(Boolean).join('\n');
}

export default function ModerationLog() {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const query = useModerationLog();

  function renderEntry(entry) {
    const { icon, color } = ACTION_STYLES[entry.action];
    return (
      <ListRow
        key={entry.id}
        icon={icon}
        iconColor={color}
        title={getTitle(entry)}
        subtitle={getSubtitle(entry, nowMs)}
        onPress={() => navigation.navigate('ModerateBusiness', { businessId: entry.businessId })}
      />
    );
  }

  return (
    <ModerationList
      query={query}
      emptyState={EMPTY_STATE}
      limitNotice={query.data?.length === MAX_LOG_ENTRY_COUNT && `These are the latest ${MAX_LOG_ENTRY_COUNT} actions.`}
    >
      {(entries) => (
        <Card isList>
          <ExpandableList items={entries} initialCount={INITIAL_ENTRY_COUNT} noun="actions" renderItem={renderEntry} />
        </Card>
      )}
    </ModerationList>
  );
}
