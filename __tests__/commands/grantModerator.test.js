import { setUpCommand } from '../support/commands';

const { seed, readDocument, runCommand } = setUpCommand('scripts/grantModerator.js');

test('grants the role by e-mail address, in any case', async () => {
  const user = await seed.addUser(await seed.addCity());

  expect(runCommand(user.email.toUpperCase()).status).toBe(0);
  expect(await readDocument(`users/${user.id}`)).toMatchObject({ role: 'moderator' });
});

test('--revoke takes the role away', async () => {
  const user = await seed.addUser(await seed.addCity(), { role: 'moderator' });

  expect(runCommand(user.email, '--revoke').status).toBe(0);
  expect(await readDocument(`users/${user.id}`)).toMatchObject({ role: 'member' });
});

test('an unknown address fails with a message that names it', () => {
  expect(runCommand('nobody@example.com')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('nobody@example.com'),
  });
});
