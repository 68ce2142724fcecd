import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import useIsOnline from '../../hooks/useIsOnline';
import { useCancelInvitation } from '../../hooks/useOwners';
import { getErrorMessage } from '../../utils/errors';
import { describeInvitationExpiry, formatInvitationCode, shareInvitation } from '../../utils/invitations';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import InlineError from '../ui/InlineError';

export default function InvitationCard({ invitation, business }) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const cancelMutation = useCancelInvitation(business.id);
  return (
    <Card style={styles.card}>
      <View style={[styles.codeBox, { backgroundColor: colors.surfaceTinted }]}>
        <AppText
          selectable
          isCentered
          variant="title"
          aria-label={`Code ${[...invitation.code].join(' ')}`}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.code}
        >
          {formatInvitationCode(invitation.code)}
        </AppText>
        <AppText isCentered variant="detail" color="textMuted">
          {describeInvitationExpiry(invitation, business.timezone)}
        </AppText>
      </View>
      <InlineError message={getErrorMessage(cancelMutation.error)} />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="dangerText"
          label="Cancel code"
          isLoading={cancelMutation.isPending}
          isDisabled={!isOnline}
          onPress={() => cancelMutation.mutate(invitation.code)}
          style={styles.action}
        />
        <Button
          isCompact
          icon="share-outline"
          label="Share code"
          onPress={() => shareInvitation(invitation, business)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 12 },
  codeBox: { padding: 14, borderRadius: RADIUS.small, gap: 2 },
  code: { letterSpacing: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
