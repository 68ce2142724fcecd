import { spawnSync } from 'node:child_process';
import { connectBackend } from '../support/backend';

const PROJECT_ID = 'demo-grant-moderator';
const { seed, readDocument } = connectBackend(PROJECT_ID);

function runCommand(...commandArguments) {
  return spawnSync(process.execPath, ['scripts/grantModerator.js', '--project', PROJECT_ID, ...commandArguments], {
    encoding: 'utf8',
  });
}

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
