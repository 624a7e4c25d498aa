import {expect} from '@playwright/test';
import {readCollection} from '../support/adminDocuments';
import {createScenario} from '../support/fixtures';
import {getTimelineEntry} from './support/caseDetail';
import {clickButton, clickControl, getControl, openApp, waitForContent} from './support/interactions';
import {test} from './support/test';
import {VIEWPORTS} from './support/viewports';

const MAX_TAB_PRESS_COUNT = 100;
const SAMPLED_TAB_STOP_COUNT = 20;

/** Presses Tab until the control has the focus. */
async function focusControl(page, role, name) {
  const control = getControl(page, role, name);
  await expect(control).toBeEnabled();
  const isFocused = () => control.evaluate(element => element === document.activeElement);
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT && !(await isFocused()); pressCount += 1) {
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  return control;
}

async function activateControl(page, role, name) {
  const control = await focusControl(page, role, name);
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await page.keyboard.press(role === 'button' ? 'Enter' : 'Space');
}

/** Presses Tab repeatedly, and returns the text of each stop that is on a covered screen. */
async function findCoveredTabStops(page) {
  await waitForContent(page);
  const stopTexts = [];
  for (let pressCount = 0; pressCount < SAMPLED_TAB_STOP_COUNT; pressCount += 1) {
    await page.keyboard.press('Tab');
    stopTexts.push(...(await page.locator('[aria-hidden="true"] :focus').allTextContents()));
  }
  return stopTexts;
}

let scenario;

test.beforeEach(async ({page}) => {
  scenario = await createScenario();
  await openApp(page, scenario.dentist);
});

for (const [layoutName, viewport] of Object.entries(VIEWPORTS)) {
  test(`a prescription is sent by keyboard, with visible focus, in the ${layoutName} layout`, async ({page}) => {
    await page.setViewportSize(viewport);

    await activateControl(page, 'button', 'New prescription');
    await activateControl(page, 'button', /Maria Santos/);
    await activateControl(page, 'checkbox', /^36,/);
    await activateControl(page, 'button', 'Next');
    await activateControl(page, 'radio', /^Zirconia crown/);
    await activateControl(page, 'radio', 'A2');
    await activateControl(page, 'button', 'Next');
    await activateControl(page, 'button', 'Next');
    await focusControl(page, 'textbox', 'Notes');
    await page.keyboard.type('Light contacts');
    await activateControl(page, 'button', 'Next');
    await activateControl(page, 'button', 'Send');

    await expect(getTimelineEntry(page, 'Sent')).toBeVisible();
    const labCases = await readCollection('cases', ['labId', '==', scenario.labOwner.orgId]);
    expect(labCases).toMatchObject([{teeth: [36], notes: 'Light contacts'}]);
  });
}

test('Tab skips a tab that is no longer selected', async ({page}) => {
  await clickControl(page, 'tab', 'Patients');

  expect(await findCoveredTabStops(page)).toEqual([]);
});

test('Tab skips the screen beneath a pushed screen', async ({page}) => {
  await clickButton(page, 'New prescription');

  expect(await findCoveredTabStops(page)).toEqual([]);
});

test('closing a sheet returns the focus to the button that opened it', async ({page}) => {
  await activateControl(page, 'tab', 'Patients');
  await activateControl(page, 'button', 'New patient');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(getControl(page, 'button', 'New patient')).toBeFocused();
});
