import { setUpCommand } from '../support/commands';

const { seed, readDocument, runCommand } = setUpCommand('scripts/deleteAccount.js');

test('without --confirm, the account is named and kept', async () => {
  const user = await seed.addUser(await seed.addCity());

  expect(runCommand(user.email).stdout).toMatch(`Would delete ${user.email}`);
  expect(await readDocument(`users/${user.id}`)).not.toBeNull();
});

test('--confirm deletes the account', async () => {
  const user = await seed.addUser(await seed.addCity());

  expect(runCommand(user.email, '--confirm').stdout).toMatch(/^Deleted/);
  expect(await readDocument(`users/${user.id}`)).toBeNull();
});

test('an unknown address deletes nothing and names the address', () => {
  expect(runCommand('nobody@example.com', '--confirm')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('nobody@example.com'),
  });
});
