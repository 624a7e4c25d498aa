import {join} from 'node:path';
import {chromium} from '@playwright/test';
import pLimit from 'p-limit';
import {getLaunchOptions} from '../../test/web/support/chromium.js';
import {DEV_PROJECT, ROOT_DIRECTORY} from '../devProject.mjs';
import {captureViews} from './captureViews.mjs';
import {loadStrings} from './loadStrings.mjs';
import {parseOptions} from './parseOptions.mjs';
import {selectFlows} from './selectFlows.mjs';
import {closeSession, createSessionOpener} from './sessions.mjs';

const MAX_CONCURRENT_ACCOUNTS = 2;

function assertReachable(serverName, url) {
  return fetch(url).catch(cause => {
    throw new Error(`The ${serverName} is not running at ${url}. Start "npm run dev" in another terminal.`, {cause});
  });
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

async function captureFlow(page, {scenes, isLoading, isFullPage}, captureOptions) {
  for (const {name, steps, isSelected} of scenes) {
    try {
      for (const runStep of steps) {
        await runStep(page);
      }
      const viewNames = isSelected ? captureOptions.viewNames : [];
      const viewSteps = steps.filter(step => step.isRepeatedPerView);
      await captureViews(page, {...captureOptions, sceneName: name, isLoading, isFullPage, viewNames, viewSteps});
      console.log(`${isSelected ? 'Captured' : 'Skipped'} ${name}`);
    } catch (error) {
      reportFailure(`Failed ${name}: ${error.message}`);
    }
  }
}

/** The flows of one account run in sequence, because the later ones reuse the first one's sign-in. */
function captureFlows(flows, openSession, captureOptions) {
  const limitConcurrency = pLimit(MAX_CONCURRENT_ACCOUNTS);
  async function captureAccount(email) {
    for (const flow of flows.filter(candidate => candidate.email === email)) {
      const page = await openSession(email);
      await captureFlow(page, flow, captureOptions);
      await closeSession(page);
    }
  }
  const emails = new Set(flows.map(flow => flow.email));
  return Promise.all([...emails].map(email => limitConcurrency(captureAccount, email)));
}

async function captureScreenshots({nameFilters, viewNames, contextOptions}) {
  const strings = await loadStrings(contextOptions.locale);
  const flows = selectFlows(strings, nameFilters);
  const outputDirectory = join(ROOT_DIRECTORY, 'screenshots', contextOptions.locale);
  await assertReachable('web app', contextOptions.baseURL);
  await assertReachable('Auth emulator', `http://${DEV_PROJECT.host}:${DEV_PROJECT.emulators.auth.port}`);
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const openSession = createSessionOpener(browser, contextOptions, strings);
    await captureFlows(flows, openSession, {viewNames, outputDirectory, strings});
  } finally {
    await browser.close();
  }
  console.log(`The pictures are in ${outputDirectory}`);
}

try {
  await captureScreenshots(parseOptions());
} catch (error) {
  reportFailure(error.message);
}
