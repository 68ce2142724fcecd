import { TARGET_TYPES } from '../constants/moderation';

const CONTENT_REASONS = ['Offensive content', 'Spam or a scam', 'Wrong or out of date'];

const HIDING_CONSEQUENCES = {
  business: 'It leaves the map and search, with its specials, events and photos.',
  special: 'It leaves the map and search.',
  event: 'It leaves the map and search, with any weekly repeats.',
  popup: 'It leaves the map, with any weekly repeats.',
  photo: 'It leaves the business’s page.',
};

/** Returns `{ title, submitLabel, hint, suggestions }` for the sheet that asks for the reason for `action`. */
export function getReasonPrompt(action, targetType) {
  switch (action) {
    case 'reject_claim':
      return {
        title: 'Reject this claim',
        submitLabel: 'Reject claim',
        hint: 'The claimant sees this, and can resubmit.',
        suggestions: [
          'We can’t read the proof',
          'The proof doesn’t name this business',
          'We couldn’t reach you by phone',
          'It’s already listed',
        ],
      };
    case 'end_broadcast':
      return {
        title: 'End this broadcast',
        submitLabel: 'End broadcast',
        hint: 'The message comes down at once. The reason goes in the log.',
        suggestions: CONTENT_REASONS,
      };
    case 'revoke_owner':
      return {
        title: 'Remove this owner',
        submitLabel: 'Remove owner',
        hint: 'Removing the only owner also deletes the business’s specials, upcoming events and photos. This can’t be undone.',
        suggestions: ['Not connected to this business', 'The business was sold', 'Repeated abuse'],
      };
    default: {
      const noun = TARGET_TYPES[targetType].label.toLowerCase();
      return {
        title: `Hide this ${noun}`,
        submitLabel: `Hide ${noun}`,
        hint: `${HIDING_CONSEQUENCES[targetType]} The owner sees the reason.`,
        suggestions: targetType === 'business' ? [...CONTENT_REASONS, 'Closed for good'] : CONTENT_REASONS,
      };
    }
  }
}
