import useIsOnline from '../../hooks/useIsOnline';
import { useModeratorAction } from '../../hooks/useModeration';
import { useUserId } from '../../hooks/useSession';
import Button from '../ui/Button';
import ColumnRow from '../ui/ColumnRow';
import InlineError from '../ui/InlineError';
import WriteStatus from '../ui/WriteStatus';
import ActionButton from './ActionButton';

export default function ClaimDecisionButtons({ claim }) {
  const isOnline = useIsOnline();
  const userId = useUserId();
  const target = {
    businessId: claim.businessId,
    targetType: 'claim',
    targetId: claim.id,
    targetSummary: claim.businessName,
  };
  const approval = useModeratorAction('approve_claim', target);

  if (claim.userId === userId) {
    return (
      <InlineError icon="information-circle" color="textMuted" message="Another moderator must decide your claim." />
    );
  }
  return (
    <>
      <WriteStatus error={approval.error} />
      <ColumnRow>
        <ActionButton
          action="reject_claim"
          label="Reject"
          aria-label="Reject"
          target={target}
          isCompact={false}
          isDisabled={!isOnline || approval.isPending}
        />
        <Button
          label="Approve"
          icon="checkmark"
          isLoading={approval.isPending}
          isDisabled={!isOnline}
          onPress={() => approval.mutate()}
        />
      </ColumnRow>
    </>
  );
}
