import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { ALERT_INTERVAL_MS } from '../functions/shared/goLiveLimits';
import { buildLiveNotification } from '../functions/shared/liveNotification';
import { subscribeToBroadcastStarts } from '../services/liveService';
import { useCurrentCity } from './useCities';
import { useFollows } from './useFollows';
import useIsForeground from './useIsForeground';
import { useProfile } from './useProfile';

/** Watches Firestore, so that the banner does not depend on a push gateway or on notification permission. */
function useFollowedBroadcastStarts(onStart) {
  const { clock, firebase } = useDependencies();
  const cityId = useCurrentCity().data?.id;
  const profile = useProfile().data;
  const follows = useFollows().data;
  const isEnabled = useIsForeground() && Boolean(cityId && profile?.notifyLive && follows?.length > 0);

  const handleStart = useEffectEvent((business) => {
    const isFollowed = follows.some(({ businessId, isMuted }) => businessId === business.id && !isMuted);
    if (isFollowed && !business.ownerIds.includes(profile.id)) onStart(business);
  });

  useEffect(
    () =>
      isEnabled
        ? subscribeToBroadcastStarts(firebase, { cityId, clock }, (business) => handleStart(business))
        : undefined,
    [isEnabled, firebase, cityId, clock],
  );
}

/** Returns the notification to show as a banner while the app is open, and a function that dismisses it. */
export default function useInAppNotifications() {
  const { clock, pushGateway } = useDependencies();
  const [notification, setNotification] = useState(null);
  const announcedAtMsByBusinessId = useRef(new Map());

  // One broadcast arrives twice, from the listener and as a push.
  const showNotification = useCallback(
    (received) => {
      if (received.data?.type === 'live') {
        const { businessId } = received.data;
        if (clock.getNowMs() - announcedAtMsByBusinessId.current.get(businessId) < ALERT_INTERVAL_MS) return;
        announcedAtMsByBusinessId.current.set(businessId, clock.getNowMs());
      }
      setNotification(received);
    },
    [clock],
  );

  useEffect(() => pushGateway.onReceive(showNotification), [pushGateway, showNotification]);
  useFollowedBroadcastStarts((business) => showNotification(buildLiveNotification(business)));

  return { notification, dismissNotification: useCallback(() => setNotification(null), []) };
}
