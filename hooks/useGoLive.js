import { useNowMs } from '../contexts/ClockContext';
import { isBusinessLive } from '../functions/shared/businesses';
import { formatTime } from '../functions/shared/formatting';
import { countUsesToday, getNextAlertMs } from '../functions/shared/goLiveLimits';
import { GO_LIVE } from '../functions/shared/limits';
import { endLive, goLive, subscribeToBusinessStats } from '../services/liveService';
import { playSuccessHaptic } from '../utils/haptics';
import useLiveQuery from './useLiveQuery';
import { useUserId } from './useSession';
import useStableId from './useStableId';
import useToast from './useToast';
import useWrite from './useWrite';

const liveKeys = { stats: (userId, businessId) => ['businessStats', userId, businessId] };

/** What an owner needs to know before going live. `remainingUsesLabel` is empty until the counts are known. */
export function useGoLiveStatus(business) {
  const nowMs = useNowMs();
  const { data: stats } = useLiveQuery({
    queryKey: liveKeys.stats(useUserId(), business.id),
    subscribe: (firebase, observer) => subscribeToBusinessStats(firebase, business.id, observer),
  });
  const remainingUseCount = GO_LIVE.maxUsesPerDay - countUsesToday(stats, nowMs, business.timezone);
  const hasStats = stats !== undefined;
  return {
    isLive: isBusinessLive(business, nowMs),
    remainingUseCount,
    remainingUsesLabel: hasStats ? `${remainingUseCount} of ${GO_LIVE.maxUsesPerDay} left today` : '',
    followerCount: stats?.followerCount ?? 0,
    recentMessages: stats?.recentMessages ?? [],
    nextAlertMs: getNextAlertMs(stats, nowMs),
  };
}

/** One request ID serves every attempt of this component, so a retry never counts twice. */
export function useGoLive(business) {
  const requestId = useStableId();
  const showToast = useToast();
  return useWrite((firebase, values) => goLive(firebase, { ...values, businessId: business.id, requestId }), {
    onSuccess({ liveUntilMs }) {
      playSuccessHaptic();
      showToast(`You’re live until ${formatTime(liveUntilMs, business.timezone)}`, { icon: 'radio' });
    },
  });
}

export function useEndLive(business) {
  return useWrite((firebase) => endLive(firebase, business.id));
}
