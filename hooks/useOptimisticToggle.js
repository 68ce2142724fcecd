import { useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { waitForQueuedWrites } from '../services/requests';
import { playSelectionHaptic, playSuccessHaptic } from '../utils/haptics';
import { useRequireSignIn } from './useSession';
import useWrite from './useWrite';

/**
 * A member's on/off state for `targetId`, such as a follow. `isOn` is the last requested value while
 * its write is pending, and `isStoredOn` otherwise, so a refusal rolls it back. A guest signs in
 * first, with `intent`. `turnOn` and `turnOff` receive `(firebase, userId)`.
 *
 * Firestore commits one client's writes in the order of the calls, so the last toggle wins.
 */
export default function useOptimisticToggle({ targetId, isStoredOn, intent, turnOn, turnOff, onError }) {
  const requireSignIn = useRequireSignIn();
  const { firebase } = useDependencies();
  // The timeout of a write that the server has answered since.
  const [outdatedError, setOutdatedError] = useState(null);

  function handleError(error) {
    onError?.(error);
    if (error.name !== 'TimeoutError') return;
    // The wait is rejected when the user changes, and the error then remains.
    waitForQueuedWrites(firebase).then(
      () => setOutdatedError(error),
      () => {},
    );
  }

  const mutation = useWrite((_firebase, { write, userId }) => write(firebase, userId), { onError: handleError });
  // A recycled row keeps the mutation of its previous target.
  const isForTarget = mutation.variables?.targetId === targetId;
  const isOn = isForTarget && mutation.isPending ? mutation.variables.isOn : isStoredOn;

  function toggle() {
    requireSignIn(intent, (userId) => {
      if (isOn) playSelectionHaptic();
      else playSuccessHaptic();
      mutation.mutate({ targetId, userId, isOn: !isOn, write: isOn ? turnOff : turnOn });
    });
  }

  const isErrorOutdated = mutation.error === outdatedError && isStoredOn === mutation.variables?.isOn;
  return { isOn, toggle, error: isForTarget && !isErrorOutdated ? mutation.error : null };
}
