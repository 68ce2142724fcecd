import { formatCount } from '../functions/shared/formatting';
import { MAX_ITEM_COUNT } from '../functions/shared/limits';

const COUNTED_NOUNS = { specials: 'special', events: 'upcoming event', popups: 'upcoming stop' };

/** Returns `{ title, message }` when the rules would refuse one more item, or else null. */
export function findPostingRestriction(business, collectionName, items) {
  if (business.hidden) {
    return { title: 'Your listing is hidden', message: 'You can post again once a moderator restores it.' };
  }
  const maxCount = MAX_ITEM_COUNT[collectionName];
  // The rules check the server's count, which trails the list by one trigger.
  if (Math.max(items.length, business.itemCounts[collectionName]) < maxCount) return null;
  return {
    title: `You’ve reached ${formatCount(maxCount, COUNTED_NOUNS[collectionName])}`,
    message: 'That’s the limit. Delete one to make room.',
  };
}
