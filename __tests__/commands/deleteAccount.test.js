import { spawnSync } from 'node:child_process';
import { connectBackend } from '../support/backend';

const PROJECT_ID = 'demo-delete-account';
const COMMAND = ['scripts/deleteAccount.js', '--project', PROJECT_ID];
const { seed, readDocument } = connectBackend(PROJECT_ID);

test.each([
  { flags: [], expectedOutput: /^Would delete/, isProfileKept: true },
  { flags: ['--confirm'], expectedOutput: /^Deleted/, isProfileKept: false },
])('with the flags $flags, isProfileKept is $isProfileKept', async ({ flags, expectedOutput, isProfileKept }) => {
  const user = await seed.addUser(await seed.addCity());

  const { stdout } = spawnSync(process.execPath, [...COMMAND, user.email, ...flags], { encoding: 'utf8' });

  expect(stdout).toMatch(expectedOutput);
  expect((await readDocument(`users/${user.id}`)) !== null).toBe(isProfileKept);
});

test('an unknown address deletes nothing and names the address', () => {
  const result = spawnSync(process.execPath, [...COMMAND, 'nobody@example.com', '--confirm'], { encoding: 'utf8' });

  expect(result).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('nobody@example.com') });
});
