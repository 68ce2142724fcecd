import { OFFLINE_MESSAGE } from './errors';

/** Returns the `{ icon, title, message }` to show in place of data that did not load. */
export function describeLoadFailure(isOnline) {
  return isOnline
    ? { icon: 'alert-circle', title: 'We couldn’t load this', message: 'Check your connection, then try again.' }
    : { icon: 'cloud-offline', title: OFFLINE_MESSAGE, message: 'This will load as soon as you’re back online.' };
}
