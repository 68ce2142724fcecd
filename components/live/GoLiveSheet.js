import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { LIVE_ICON } from '../../constants/categories';
import { MAX_CONTROL_FONT_SCALE } from '../../constants/layout';
import { useNowMs } from '../../contexts/ClockContext';
import { findActivePopup, isMobileBusiness } from '../../functions/shared/businesses';
import { GO_LIVE } from '../../functions/shared/limits';
import { broadcastFormSchema } from '../../functions/shared/schemas/live';
import useEditorExit from '../../hooks/useEditorExit';
import { useEndLive, useGoLive, useGoLiveStatus } from '../../hooks/useGoLive';
import useIsOnline from '../../hooks/useIsOnline';
import { isClosedToday } from '../../utils/closedDates';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ColumnRow from '../ui/ColumnRow';
import EmptyState from '../ui/EmptyState';
import Sheet from '../ui/Sheet';
import WriteStatus from '../ui/WriteStatus';
import AlertReachRow from './AlertReachRow';
import BroadcastCountdown from './BroadcastCountdown';
import BroadcastFields from './BroadcastFields';
import EndBroadcastButton from './EndBroadcastButton';

/** Returns EmptyState props that explain why `business` cannot go live now, or null if it can. */
function findRestriction(business, { remainingUseCount }, nowMs, navigation) {
  const params = { businessId: business.id };
  if (business.hidden) {
    return { icon: 'eye-off', title: 'This business is hidden', message: 'It can go live once it’s back on the map.' };
  }
  if (remainingUseCount === 0) {
    return {
      icon: 'moon',
      title: 'That’s all for today',
      message: `You’ve gone live ${GO_LIVE.maxUsesPerDay} times. You get ${GO_LIVE.maxUsesPerDay} more at 4 AM.`,
    };
  }
  if (isMobileBusiness(business) && !findActivePopup(business, nowMs)) {
    if (isClosedToday(business, nowMs)) {
      return {
        icon: 'moon',
        title: 'You’re closed today',
        message: 'Turn off “Closed today” to go live.',
        action: {
          label: 'Open your dashboard',
          variant: 'primary',
          onPress: () => navigation.popTo('Dashboard', params),
        },
      };
    }
    return {
      icon: 'location',
      title: 'Where are you set up?',
      message: 'Put your pin on the map first, so people know where to find you.',
      action: {
        label: 'I’m here',
        icon: 'navigate',
        variant: 'primary',
        onPress: () => navigation.navigate('ImHere', params),
      },
    };
  }
  return null;
}

/** `children` is shown above the form. */
export default function GoLiveSheet({ business, children }) {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const status = useGoLiveStatus(business);
  const goLive = useGoLive(business);
  const endLive = useEndLive(business);
  const form = useForm({
    resolver: zodResolver(broadcastFormSchema),
    defaultValues: { message: '', durationMinutes: GO_LIVE.defaultDurationMinutes },
  });
  const isDirty = Boolean(form.formState.dirtyFields.message);
  useEditorExit({ isDirty, isSaved: goLive.isSuccess || endLive.isSuccess, isUnconfirmed: goLive.isUnconfirmed });

  const { isLive } = status;
  const restriction = findRestriction(business, status, nowMs, navigation);
  const usesLabel = (
    <AppText variant="detail" color="textMuted" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
      {status.remainingUsesLabel}
    </AppText>
  );

  return (
    <Sheet title={isLive ? 'You’re live' : 'Go Live'} accessory={usesLabel} isDirty={isDirty}>
      {children}
      {isLive && <BroadcastCountdown business={business} />}
      {restriction ? (
        <EmptyState isCompact {...restriction} />
      ) : (
        <>
          <BroadcastFields
            form={form}
            recentMessages={status.recentMessages}
            fromMs={isLive ? business.liveUntilMs : nowMs}
            timezone={business.timezone}
            isExtension={isLive}
          />
          <AlertReachRow status={status} timezone={business.timezone} />
        </>
      )}
      {(isLive || !restriction) && (
        <View style={styles.actions}>
          <WriteStatus error={goLive.error ?? endLive.error} />
          <ColumnRow>
            {!restriction && (
              <Button
                variant="live"
                icon={isLive ? 'add' : LIVE_ICON}
                label={isLive ? 'Extend' : 'Go'}
                isLoading={goLive.isPending}
                isDisabled={!isOnline}
                onPress={form.handleSubmit((values) => goLive.mutate(values))}
              />
            )}
            {isLive && <EndBroadcastButton mutation={endLive} />}
          </ColumnRow>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 8 },
});
