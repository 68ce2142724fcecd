import { StyleSheet, View } from 'react-native';
import { useNowMs } from '../../contexts/ClockContext';
import { useTheme } from '../../contexts/ThemeContext';
import { formatAge, joinDetails } from '../../functions/shared/formatting';
import { CLAIM_STATUSES } from '../../utils/claims';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

function listSteps(claim, nowMs) {
  const isPending = claim.status === 'pending';
  const submission = {
    ...CLAIM_STATUSES.approved,
    label: 'Submitted',
    detail: joinDetails(formatAge(claim.createdAtMs, nowMs), claim.role, claim.phone),
  };
  const review = {
    ...CLAIM_STATUSES[claim.status],
    detail: isPending ? 'A moderator checks your proof, and may call.' : formatAge(claim.decidedAtMs, nowMs),
  };
  const access = {
    label: claim.listing.isNew ? 'Your listing goes public' : 'Your dashboard opens',
    detail: 'Post specials and events, and Go Live.',
    ...(claim.status === 'approved'
      ? { icon: 'checkmark-circle', color: 'success' }
      : { icon: 'ellipse-outline', color: 'textMuted' }),
  };
  return claim.status === 'rejected' ? [submission, review] : [submission, review, access];
}

export default function ClaimProgress({ claim }) {
  const { colors } = useTheme();
  const steps = listSteps(claim, useNowMs());
  return (
    <View>
      {steps.map(({ label, detail, icon, color }, index) => (
        <View accessible key={label} style={styles.step}>
          <View style={styles.track}>
            <Icon name={icon} color={color} size={22} />
            {index < steps.length - 1 && <View style={[styles.line, { backgroundColor: colors.fieldBorder }]} />}
          </View>
          <View style={styles.text}>
            <AppText variant="rowTitle">{label}</AppText>
            <AppText variant="detail" color="textMuted">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  track: { width: 52, alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 3, borderRadius: 1 },
  text: { flex: 1, paddingBottom: 16 },
});
