import {stopApp} from '../../test/web/support/stopApp.js';
import {clickButton} from './steps.mjs';

// These steps act on the browser, not on the app's controls.

const LETTER_PAGE_STYLE = 'html {width: 8.5in; min-height: 11in; margin: auto; padding: 36pt; color-scheme: light}';

export async function reloadPage(page) {
  await stopApp(page);
  // A pending script would delay the load event.
  await page.reload({waitUntil: 'domcontentloaded'});
}

/** Takes the app's only Web Lock, as a second tab does. */
export function stealTabLock(page) {
  return page.evaluate(async () => {
    const {held} = await navigator.locks.query();
    navigator.locks.request(held[0].name, {steal: true}, () => new Promise(() => {}));
  });
}

/** Takes effect on the next page load. */
export function removeWebLocks(page) {
  return page.addInitScript('delete Navigator.prototype.locks');
}

/** A browser's file input has no permission to deny, so this makes it throw the phone's error code. */
export function denyCamera(page) {
  return page.evaluate(() => {
    HTMLInputElement.prototype.click = () => {
      throw Object.assign(new Error('The camera permission is denied'), {details: {errorCode: 'camera-denied'}});
    };
  });
}

/** Returns a step that replaces the app with the document that buttonName prints. */
export function showPrintedPage(buttonName) {
  return async page => {
    // The print frame is removed as soon as it has printed.
    await page.evaluate(() => {
      document.addEventListener('load', ({target}) => (window.printedHtml ??= target.srcdoc), {capture: true});
    });
    await clickButton(buttonName)(page);
    const html = await (await page.waitForFunction(() => window.printedHtml)).jsonValue();
    await stopApp(page);
    await page.setContent(html);
    await page.addStyleTag({content: LETTER_PAGE_STYLE});
  };
}
