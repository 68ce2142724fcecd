import { onlineManager, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import { OfflineError, isRefusal } from '../utils/errors';

/**
 * A mutation that calls `write(firebase, variables)`, and fails at once when offline. Its `isUnconfirmed`
 * is true while an attempt is pending, and from a failure that is not a refusal until an attempt succeeds.
 */
export default function useWrite(write, options) {
  const { firebase } = useDependencies();
  const [hasUnansweredAttempt, setHasUnansweredAttempt] = useState(false);
  const mutation = useMutation({
    async mutationFn(variables) {
      if (!onlineManager.isOnline()) throw new OfflineError();
      try {
        const result = await write(firebase, variables);
        setHasUnansweredAttempt(false);
        return result;
      } catch (error) {
        if (!isRefusal(error)) setHasUnansweredAttempt(true);
        throw error;
      }
    },
    ...options,
  });
  return { ...mutation, isUnconfirmed: mutation.isPending || hasUnansweredAttempt };
}
