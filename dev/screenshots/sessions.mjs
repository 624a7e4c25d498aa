import {stopApp} from '../../test/web/support/stopApp.js';
import {LOGINS} from '../devProject.mjs';
import {blockWrites} from './network.mjs';
import {clickButton, fillField} from './steps.mjs';
import {VIEWS} from './views.mjs';

const STEP_TIMEOUT_MS = 10000;
const STARTUP_TIMEOUT_MS = 120000;

/** React Navigation sets history.state when it mounts, and ignores a popstate event before then. */
function waitForNavigator(page) {
  return page.waitForFunction(() => history.state !== null, undefined, {timeout: STARTUP_TIMEOUT_MS});
}

/** Returns openSession(email), which opens the app in a new browser profile. Each account signs in only once. */
export function createSessionOpener(browser, contextOptions, strings) {
  const storageStatesByEmail = new Map();

  async function signIn(page, email) {
    await fillField(strings.account.email, email)(page);
    await fillField(strings.account.password, LOGINS.password)(page);
    await page.evaluate(() => history.replaceState(null, ''));
    await clickButton(strings.account.signIn)(page);
    await waitForNavigator(page);
    storageStatesByEmail.set(email, await page.context().storageState({indexedDB: true}));
  }

  return async function openSession(email) {
    const storageState = storageStatesByEmail.get(email);
    const context = await browser.newContext({
      ...contextOptions,
      ...VIEWS['phone-light'],
      reducedMotion: 'reduce',
      storageState,
    });
    context.setDefaultTimeout(STEP_TIMEOUT_MS);
    context.setDefaultNavigationTimeout(STARTUP_TIMEOUT_MS);
    await blockWrites(context);
    const page = await context.newPage();
    await page.goto('/');
    await waitForNavigator(page);
    if (email && !storageState) {
      await signIn(page, email);
    }
    return page;
  };
}

export async function closeSession(page) {
  // Suspended reads would hold back the unsubscriptions. The routes that block writes are the context's, and remain.
  await page.unrouteAll({behavior: 'ignoreErrors'});
  await stopApp(page);
  await page.context().close();
}
