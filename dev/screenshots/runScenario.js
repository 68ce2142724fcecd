import path from 'node:path';
import { ROOT_DIRECTORY } from '../commands/rootDirectory.js';
import { connectAdmin } from '../emulators/admin.js';
import { createSeeder } from '../fixtures/seeder.js';
import { DEVICES, openPreview } from './previewPage.js';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

// Long enough for a sheet's spring and an image's fade.
const SETTLE_DELAY_MS = 700;

const THEMES_BY_DEVICE = { regular: ['light', 'dark'], small: ['light'] };

// Playwright scrolls a control into view even inside a clipped view, which a phone cannot do.
function resetClippedScroll() {
  for (const element of document.querySelectorAll('div')) {
    if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
  }
}

/**
 * Runs `scenario({ open, seed, firestore, nowMs })`. `open(options)` resolves to the controls of
 * `openPreview` and `capture(name)`, which saves the current screen in each theme.
 */
export async function runScenario(browser, scenario, { deviceName, nowMs }) {
  const admin = connectAdmin();
  const seed = createSeeder(admin);
  const previews = [];

  async function captureScreen(page, name) {
    for (const colorScheme of THEMES_BY_DEVICE[deviceName]) {
      await page.emulateMedia({ colorScheme });
      // The app can miss the browser's media change while it renders, so it gets the theme directly.
      await page.evaluate((theme) => window.preview?.setTheme(theme), colorScheme);
      await page.evaluate(() => document.fonts.ready.then(() => {}));
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.evaluate(resetClippedScroll);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${deviceName === 'small' ? 'small' : colorScheme}.png`),
      });
    }
  }

  async function open(options) {
    const preview = await openPreview(browser, { device: DEVICES[deviceName], nowMs, ...options });
    previews.push(preview);
    return { ...preview, capture: (name) => captureScreen(preview.page, name) };
  }

  try {
    await scenario({ open, seed, firestore: admin.firestore, nowMs });
    const [pageError] = previews.flatMap(({ pageErrors }) => pageErrors);
    if (pageError) throw pageError;
  } catch (error) {
    await previews.at(-1)?.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `failed-${scenario.name}.png`) });
    throw previews.flatMap(({ pageErrors }) => pageErrors)[0] ?? error;
  } finally {
    await Promise.all(previews.map(({ close }) => close()));
    await seed.removeCities();
  }
}
