import { createPersistedStore } from './createPersistedStore';

/** The system does not say whether it holds a passkey, so the app remembers having used one. */
export const usePasskeyStore = createPersistedStore('passkey', () => ({ hasPasskey: false }));

export function setHasPasskey(hasPasskey) {
  usePasskeyStore.setState({ hasPasskey });
}
