import {test as baseTest, expect} from '@playwright/test';
import {stopApp} from './stopApp';

// Chromium reports this code only while the network is cut.
const OFFLINE_REQUEST_ERROR = 'Failed to load resource: net::ERR_INTERNET_DISCONNECTED';

function recordErrors(context, browserErrors) {
  context.on('weberror', webError => browserErrors.push(webError.error().stack));
  context.on('console', message => {
    if (message.type() === 'error' && message.text() !== OFFLINE_REQUEST_ERROR) {
      browserErrors.push(`${message.text()} (${message.location().url})`);
    }
  });
}

/** A test that fails on any console error or uncaught exception. secondPage is in a second browser profile. */
export const test = baseTest.extend({
  browserErrors: async ({browserName}, provideFixture) => {
    const browserErrors = [];
    await provideFixture(browserErrors);
    expect(browserErrors, `console errors and uncaught exceptions in ${browserName}`).toEqual([]);
  },
  context: async ({context, browserErrors}, provideFixture) => {
    recordErrors(context, browserErrors);
    await provideFixture(context);
    await Promise.all(context.pages().map(stopApp));
  },
  secondPage: async ({browser, browserErrors}, provideFixture) => {
    const context = await browser.newContext();
    recordErrors(context, browserErrors);
    await provideFixture(await context.newPage());
    await Promise.all(context.pages().map(stopApp));
    await context.close();
  },
});
