import { setUpModerationServer } from '../support/moderationServer';

const { fixture, seed, callFunction, hideTarget, uploadPhoto } = setUpModerationServer();

const readData = (input, user = fixture.moderator) => callFunction('readModerationData', input, { user });

async function listHiddenTypes() {
  const { businesses } = await readData({ resource: 'hiddenContent' });
  const targets = businesses.find(({ id }) => id === fixture.business.id)?.targets ?? [];
  return targets.map(({ targetType }) => targetType);
}

test('lists what moderators hid, without the items hidden through their business', async () => {
  await seed.addSpecial(fixture.business);
  await hideTarget('photo', await uploadPhoto());
  await hideTarget('event', await seed.addEvent(fixture.business));
  await hideTarget('business', fixture.business);

  expect(await listHiddenTypes()).toEqual(['business', 'event', 'photo']);
});

test('does not list a listing that awaits approval', async () => {
  fixture.business = await seed.addBusiness(fixture.city, { hidden: true });

  expect(await listHiddenTypes()).toEqual([]);
});

test('names the owners of a business', async () => {
  expect((await readData({ resource: 'business', id: fixture.business.id })).owners).toEqual([
    { id: fixture.owner.id, name: fixture.owner.email },
  ]);
});

test('returns the thumbnail of a hidden photo', async () => {
  const photo = await uploadPhoto();
  await hideTarget('photo', photo);

  expect((await readData({ resource: 'photo', id: photo.id })).base64).toMatch(/^\/9j\//);
});

test('is refused to a member', async () => {
  await expect(readData({ resource: 'hiddenContent' }, fixture.member)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
