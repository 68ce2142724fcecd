import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { fillField, press } from './interactions';

/** The moderation queues are shared by every test, so a business is found there by a name of its own. */
export function createUniqueName() {
  return `Levee Yard ${randomUUID().slice(0, 6)}`;
}

export async function fillClaimantFields() {
  await fillField('Your role', 'General manager');
  await fillField('Business phone', '504 555 0142');
  await press('Choose a photo');
  await screen.findByRole('button', { name: 'Remove photo' });
}
