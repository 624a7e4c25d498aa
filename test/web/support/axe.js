import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {clickButton, waitForContent} from './interactions';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Waits for the render that follows a change of colour scheme, and for fades, during which contrast is lower. */
function waitForStableColors(page) {
  return page.evaluate(async () => {
    await new Promise(resolve => requestAnimationFrame(() => requestIdleCallback(resolve)));
    await Promise.allSettled(document.getAnimations().map(animation => animation.finished));
  });
}

async function findViolations(page) {
  // Legacy mode omits the extra page that axe opens to merge the results of frames.
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .setLegacyMode()
    .analyze();
  return violations
    .filter(violation => FAILING_IMPACTS.includes(violation.impact))
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Runs axe in both colour schemes. The assertions are soft, so that one run reports every viewName. */
export async function expectAccessibleView(page, viewName) {
  await waitForContent(page);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({colorScheme});
    await waitForStableColors(page);
    expect.soft(await findViolations(page), `${viewName}, ${colorScheme}`).toEqual([]);
  }
}

/** Opens a sheet with the button buttonName, runs axe on it, and closes it with Escape. */
export async function expectAccessibleSheet(page, buttonName) {
  await clickButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessibleView(page, `Sheet of ${buttonName}`);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}
