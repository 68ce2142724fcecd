import { Share } from 'react-native';
import { formatInstant } from '../functions/shared/cityTime';
import { formatTime } from '../functions/shared/formatting';

/** 'K7QM2XHD' → 'K7QM-2XHD' */
export function formatInvitationCode(code) {
  const middleIndex = code.length / 2;
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}

/** 'Works once, until Sunday at 6:35 PM' */
export function describeInvitationExpiry({ expiresAtMs }, timezone) {
  return `Works once, until ${formatInstant(expiresAtMs, timezone, 'dddd')} at ${formatTime(expiresAtMs, timezone)}`;
}

export function shareInvitation(invitation, business) {
  const lines = [
    `Help me manage ${business.name} on Flambeau. Open Profile in the app, tap “Join with an invitation” and enter this code:`,
    formatInvitationCode(invitation.code),
    `${describeInvitationExpiry(invitation, business.timezone)}.`,
  ];
  return Share.share({ message: lines.join('\n\n') });
}
