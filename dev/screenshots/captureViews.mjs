import {join} from 'node:path';
import {VIEWS} from './views.mjs';

const LOAD_TIMEOUT_MS = 30000;
// Debounced searches, sheet fades and list measurement have no completion event.
const SCENE_SETTLE_MS = 400;
const VIEW_SETTLE_MS = 250;

async function waitUntilLoaded(page, loadingLabel) {
  await page
    .getByRole('progressbar', {name: loadingLabel, exact: true})
    .first()
    .waitFor({state: 'hidden', timeout: LOAD_TIMEOUT_MS});
}

/** Saves the page's current state as outputDirectory/viewName/sceneName.png for each of viewNames. */
export async function captureViews(page, options) {
  const {sceneName, isLoading, isFullPage, viewNames, viewSteps, outputDirectory, strings} = options;
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SCENE_SETTLE_MS);
  for (const viewName of viewNames) {
    const {viewport, colorScheme} = VIEWS[viewName];
    await page.setViewportSize(viewport);
    await page.emulateMedia({colorScheme});
    if (!isLoading) {
      await waitUntilLoaded(page, strings.common.loading);
    }
    await page.waitForTimeout(VIEW_SETTLE_MS);
    for (const runStep of viewSteps) {
      await runStep(page);
    }
    await page.screenshot({path: join(outputDirectory, viewName, `${sceneName}.png`), fullPage: isFullPage});
  }
  // The steps of the next scene expect the phone layout.
  await page.setViewportSize(VIEWS['phone-light'].viewport);
  await page.waitForTimeout(VIEW_SETTLE_MS);
}
