import { onlineManager, useMutation } from '@tanstack/react-query';
import { useDependencies } from '../contexts/DependenciesContext';
import { OfflineError } from '../utils/errors';

/** A mutation that calls `write(firebase, variables)`, and fails at once when offline. */
export default function useWrite(write, options) {
  const { firebase } = useDependencies();
  return useMutation({
    async mutationFn(variables) {
      if (!onlineManager.isOnline()) throw new OfflineError();
      return write(firebase, variables);
    },
    ...options,
  });
}
