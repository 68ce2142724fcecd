import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { REPORT_REASON_LABELS, TARGET_TYPES } from '../../constants/moderation';
import { useNowMs } from '../../contexts/ClockContext';
import { useTheme } from '../../contexts/ThemeContext';
import { formatAge, joinDetails } from '../../functions/shared/formatting';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ColumnRow from '../ui/ColumnRow';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import ActionButton from './ActionButton';
import InstantActionButton from './InstantActionButton';
import ModerationPhoto from './ModerationPhoto';

export default function ReportCard({ report }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const { businessId, targetType, targetId, targetSummary } = report;
  const target = { businessId, targetType, targetId, targetSummary };
  const { label, icon } = TARGET_TYPES[targetType];
  const moderationAction =
    targetType === 'live_message'
      ? { action: 'end_broadcast', label: 'End broadcast' }
      : { action: 'hide', label: 'Hide' };

  return (
    <Card style={styles.card}>
      <ListRow
        icon={icon}
        title={report.businessName}
        subtitle={joinDetails(label, formatAge(report.createdAtMs, nowMs))}
        onPress={() => navigation.navigate('ModerateBusiness', { businessId })}
      />
      {targetType === 'photo' && <ModerationPhoto photoId={targetId} contentFit="contain" style={styles.photo} />}
      {targetType !== 'photo' && targetType !== 'business' && (
        <AppText style={[styles.quote, { backgroundColor: colors.background }]}>{targetSummary}</AppText>
      )}
      <View style={styles.row}>
        <Icon name="flag" size={16} color="error" style={styles.flag} />
        <View style={styles.fill}>
          <AppText variant="label">{REPORT_REASON_LABELS[report.reason]}</AppText>
          {report.details !== '' && <AppText color="textMuted">“{report.details}”</AppText>}
        </View>
      </View>
      <ColumnRow style={styles.actions}>
        <InstantActionButton
          action="close_report"
          label="Close report"
          target={{ ...target, targetType: 'report', targetId: report.id }}
        />
        <ActionButton {...moderationAction} variant="danger" target={target} />
      </ColumnRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, gap: 10 },
  photo: { height: 180 },
  quote: { padding: 12, borderRadius: RADIUS.small, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: 8 },
  flag: { marginTop: 2 },
  fill: { flex: 1 },
  actions: { marginTop: 4 },
});
