import {expect} from '@playwright/test';
import {createScenario} from '../support/fixtures';
import {clickButton, fillFields, getVisibleText, openApp} from './support/interactions';
import {openPhotosStep} from './support/prescriptionForm';
import {test} from './support/test';

const OTHER_TAB_TITLE = 'Cuspline is open in another tab';

async function openSecondTab(context) {
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(getVisibleText(secondTab, OTHER_TAB_TITLE)).toBeVisible();
  return secondTab;
}

test('a second tab opens once the first is closed', async ({page, context}) => {
  await openApp(page, (await createScenario()).dentist);
  const secondTab = await openSecondTab(context);

  await page.close();

  await expect(getVisibleText(secondTab, 'No cases yet')).toBeVisible();
});

test('a second tab takes over with the first tab’s open draft', async ({page, context}) => {
  await openPhotosStep(page, await createScenario());
  await clickButton(page, 'Next');
  const secondTab = await openSecondTab(context);
  await fillFields(page, {Notes: 'Keep the diastema'});

  await clickButton(secondTab, 'Use this tab');
  await clickButton(secondTab, /^Maria Santos/);

  await expect(getVisibleText(secondTab, 'Keep the diastema')).toBeVisible();
  await expect(getVisibleText(page, OTHER_TAB_TITLE)).toBeVisible();
});

test('a browser without Web Locks says why the app cannot open', async ({page}) => {
  await openApp(page, (await createScenario()).dentist);
  await page.addInitScript('delete Navigator.prototype.locks');

  await page.reload();

  await expect(getVisibleText(page, 'Cuspline needs a secure connection')).toBeVisible();
});
