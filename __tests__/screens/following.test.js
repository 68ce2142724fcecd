import { act, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '../../functions/shared/durations';
import { setUserId } from '../../stores/sessionStore';
import { press, waitForRemoval } from '../support/interactions';
import { FOLLOWING_ROUTE, seedMember } from '../support/member';
import { firestore, renderApp, seed } from '../support/renderApp';
import { signInByEmail } from '../support/signIn';

let member, businessRoute;

beforeEach(async () => {
  member = await seedMember();
  businessRoute = ['Business', { businessId: member.business.id }];
});

function updateBusiness(business, fields) {
  return firestore.doc(`businesses/${business.id}`).update(fields);
}

describe('Follow', () => {
  test('asks for notification permission, and works when it is denied', async () => {
    const app = await member.renderAsMember(businessRoute, { notifications: { promptAnswer: 'denied' } });

    await press('Follow');

    await waitFor(async () => expect(await app.dependencies.notifications.getPermission()).toBe('denied'));
    await member.waitForDocuments('follows', [{ businessId: member.business.id }]);
    expect(screen.getByRole('button', { name: 'Following' })).toBeOnTheScreen();
  });

  test('completes after a guest signs in', async () => {
    await renderApp({ city: member.city, route: businessRoute });

    await press('Follow');
    await signInByEmail(member.user.email);

    await member.waitForDocuments('follows', [{ businessId: member.business.id }]);
  });

  test('rolls back with an inline error when the server refuses it', async () => {
    await member.renderAsMember(businessRoute);
    // The rules refuse a follow for any user but the authenticated one.
    act(() => setUserId('another-user'));

    await press('Follow');

    expect(await screen.findByRole('alert', { name: /That wasn’t allowed/ })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Follow' })).toBeOnTheScreen();
  });
});

describe('Following', () => {
  test('lists a business in another city under Live now when it goes live', async () => {
    const otherBusiness = await seed.addBusiness(await seed.addCity({ name: 'Mobile' }), { name: 'Zydeco Hall' });
    await Promise.all([member.business, otherBusiness].map((business) => seed.addFollow(member.user, business)));
    const app = await member.renderAsMember(FOLLOWING_ROUTE);
    await screen.findByText('Zydeco Hall');

    await updateBusiness(otherBusiness, { liveUntil: new Date(app.dependencies.clock.getNowMs() + HOUR_MS) });

    await screen.findByRole('heading', { name: 'Live now' });
    expect(screen.getByRole('button', { name: 'Zydeco Hall' })).toHaveTextContent(/LIVE/);
  });

  test('shows "No longer available" once a business is hidden', async () => {
    await seed.addFollow(member.user, member.business);
    await member.renderAsMember(FOLLOWING_ROUTE);
    await screen.findByText('The Copper Pelican');

    await updateBusiness(member.business, { hidden: true });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  test('says why Unfollow is disabled offline', async () => {
    await seed.addFollow(member.user, member.business);
    const app = await member.renderAsMember(FOLLOWING_ROUTE);
    await screen.findByText('The Copper Pelican');

    await app.setOnline(false);

    expect(await screen.findByText('You’re offline, so you can’t unfollow.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unfollow The Copper Pelican' })).toBeDisabled();
  });

  test('restores an unfollowed business, still muted, on Undo', async () => {
    await seed.addFollow(member.user, member.business, { isMuted: true });
    await member.renderAsMember(FOLLOWING_ROUTE);
    await press('Unfollow The Copper Pelican');
    await waitForRemoval('The Copper Pelican');
    await member.waitForDocuments('follows', []);

    await press('Undo');

    expect(await screen.findByText('The Copper Pelican')).toBeOnTheScreen();
    await member.waitForDocuments('follows', [{ isMuted: true }]);
  });
});

test('Mute keeps the follow and marks it muted', async () => {
  await seed.addFollow(member.user, member.business);
  await member.renderAsMember(businessRoute);

  await press('Mute alerts', 'switch');

  await member.waitForDocuments('follows', [{ isMuted: true }]);
});

describe('Block', () => {
  async function blockBusiness() {
    await press('Block this place');
    await press('Block');
    await member.waitForDocuments('blocks', [{ businessId: member.business.id }]);
  }

  test('ends the follow', async () => {
    await seed.addFollow(member.user, member.business);
    await member.renderAsMember(businessRoute);

    await blockBusiness();

    await member.waitForDocuments('follows', []);
  });

  test('can be undone from the list in Profile', async () => {
    await member.renderAsMember(businessRoute);
    await blockBusiness();
    await press('Back');
    await press('Profile', 'tab');
    await press(/^Blocked places/);

    await press('Unblock The Copper Pelican');

    expect(await screen.findByText('Nothing blocked')).toBeOnTheScreen();
    await member.waitForDocuments('blocks', []);
  });
});
