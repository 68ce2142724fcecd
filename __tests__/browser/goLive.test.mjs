// Jest's Firestore client speaks gRPC. Phones use WebChannel, as the browser does, so this one test
// runs in Chromium. It uses Node's test runner, because the preview's helpers are ES modules.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectAdmin } from '../../dev/emulators/admin.js';
import { addOwnedBusiness } from '../../dev/fixtures/ownedBusiness.js';
import { createSeeder } from '../../dev/fixtures/seeder.js';
import { launchBrowser } from '../../dev/screenshots/browser.js';
import { openPreview } from '../../dev/screenshots/previewPage.js';

test('a guest’s open map shows a Go Live from another browser context', async (context) => {
  const seed = createSeeder(connectAdmin());
  const { city, owner } = await addOwnedBusiness(seed);
  const browser = await launchBrowser();
  context.after(() => Promise.all([browser.close(), seed.removeCities()]));
  const preferences = { homeCityId: city.id };
  const guestApp = await openPreview(browser, { preferences });
  const ownerApp = await openPreview(browser, { preferences, user: owner });
  await guestApp.waitForText('Nothing on here yet');

  await ownerApp.press('Go Live');
  await ownerApp.fill('Message', 'The band just started');
  await ownerApp.press(/^Go$/);

  await guestApp.waitForText('The band just started');
  assert.equal(await guestApp.page.getByLabel('The Copper Pelican, live', { exact: true }).count(), 1);
  assert.deepEqual([...guestApp.pageErrors, ...ownerApp.pageErrors], []);
  await Promise.all([guestApp.close(), ownerApp.close()]);
});
