import { PREVIEW_URL } from '../commands/expoServers.js';
import { connectAdmin } from '../emulators/admin.js';

export const DEVICES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

const LOAD_TIMEOUT_MS = 300000;
const DISCONNECT_DELAY_MS = 700;
const ACTION_TIMEOUT_MS = 45000;

// The emulator keeps serving a closed page's listeners, and slows down with each. In the background
// the app removes them.
function sendToBackground() {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
  document.dispatchEvent(new Event('visibilitychange'));
}

async function signIn(page, user) {
  const customToken = await connectAdmin().auth.createCustomToken(user.id);
  await page.evaluate((token) => window.preview.signIn(token).then(() => {}), customToken);
}

/**
 * Opens the preview in a new browser context. `user` is signed in first, `preferences` seeds the
 * preferences store, and the remaining options go to `createFakeAdapters`.
 */
export async function openPreview(browser, { device = DEVICES.regular, user, preferences, ...previewOptions }) {
  const context = await browser.newContext({ viewport: device.viewport, deviceScaleFactor: 2, hasTouch: true });
  const page = await context.newPage();
  const pageErrors = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => pageErrors.push(error));

  // Fast Refresh would change the screen, and draw its badge, when a file is saved during a run.
  await page.routeWebSocket(/\/hot$/, () => {});

  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  await page.addInitScript(
    ([options, state]) => {
      window.previewOptions = options;
      window.localStorage['flambeau:preferences'] ??= JSON.stringify({ state, version: 1 });
    },
    [previewOptions, { hasSeenLocationIntro: true, ...preferences }],
  );
  await page.goto(PREVIEW_URL, { timeout: LOAD_TIMEOUT_MS });
  await page
    .waitForFunction(() => window.preview?.navigationRef.isReady(), null, { timeout: LOAD_TIMEOUT_MS })
    .catch((error) => {
      throw pageErrors[0] ?? error;
    });
  if (user) await signIn(page, user);

  return {
    page,
    pageErrors,
    async close() {
      await page.evaluate(sendToBackground);
      await page.waitForTimeout(DISCONNECT_DELAY_MS);
      await context.close();
    },
    signIn: (newUser) => signIn(page, newUser),
    navigate: (...route) =>
      page.evaluate(([name, params]) => window.preview.navigationRef.navigate(name, params), route),
    setOnline: (isOnline) => page.evaluate((value) => window.preview.setOnline(value), isOnline),
    press: (name, role = 'button') => page.getByRole(role, { name }).filter({ visible: true }).last().click(),
    fill: (label, text) => page.getByRole('textbox', { name: label }).filter({ visible: true }).last().fill(text),
    scrollTo: (text) =>
      page
        .getByText(text)
        .filter({ visible: true })
        .last()
        .evaluate((element) => element.scrollIntoView({ block: 'center' })),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
  };
}
