import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import ListRow from '../../components/ui/ListRow';
import QueryView from '../../components/ui/QueryView';
import Screen from '../../components/ui/Screen';
import WriteStatus from '../../components/ui/WriteStatus';
import { useNowMs } from '../../contexts/ClockContext';
import { formatAge } from '../../functions/shared/formatting';
import { useBlocks, useUnblockWithUndo } from '../../hooks/useBlocks';
import useIsOnline from '../../hooks/useIsOnline';

export default function BlockedBusinessesScreen() {
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const query = useBlocks();
  const unblockWithUndo = useUnblockWithUndo();

  function renderBlock(block) {
    return (
      <ListRow
        key={block.id}
        title={block.businessName}
        subtitle={`Blocked ${formatAge(block.createdAtMs, nowMs)}`}
        accessory={
          <Button
            isCompact
            variant="secondary"
            label="Unblock"
            aria-label={`Unblock ${block.businessName}`}
            isDisabled={!isOnline}
            onPress={() => unblockWithUndo(block, `Unblocked ${block.businessName}`)}
          />
        }
      />
    );
  }

  function renderBlocks(blocks) {
    if (blocks.length === 0) {
      return (
        <EmptyState
          icon="eye-off"
          hasMarkers={false}
          title="Nothing blocked"
          message="Block a place from its page to keep it off your map and out of search."
        />
      );
    }
    const newestFirst = [...blocks].sort((first, second) => second.createdAtMs - first.createdAtMs);
    return (
      <>
        <AppText color="textMuted">These stay off your map and out of search.</AppText>
        <WriteStatus />
        <Card isList>{newestFirst.map(renderBlock)}</Card>
      </>
    );
  }

  return (
    <Screen title="Blocked places">
      <QueryView query={query}>{renderBlocks}</QueryView>
    </Screen>
  );
}
