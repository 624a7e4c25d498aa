import {expect} from '@playwright/test';
import {readCollection} from '../support/adminDocuments';
import {createScenario, createSentCase} from '../support/fixtures';
import {clickButton, fillFields, getControl, getVisibleText, openApp} from './support/interactions';
import {attachPhotos, expectDecodedPhotos} from './support/photos';
import {openPhotosStep, reviewAndSend} from './support/prescriptionForm';
import {test} from './support/test';

let scenario;

test.beforeEach(async () => {
  scenario = await createScenario();
});

async function sendOfflineWithThreePhotos(page) {
  await openPhotosStep(page, scenario);
  await page.context().setOffline(true);
  await attachPhotos(page, 'Camera', ['A1', 'A2', 'A3']);
  await reviewAndSend(page);
  await expect(getVisibleText(page, 'Will send when online')).toBeVisible();
}

async function expectCaseWithThreePhotos(labPage) {
  await openApp(labPage, scenario.labOwner);
  await clickButton(labPage, /^Maria Santos/);
  await expectDecodedPhotos(labPage, 3);
  expect(await readCollection('cases', ['labId', '==', scenario.labOwner.orgId])).toMatchObject([{status: 'sent'}]);
}

async function sendMessage(page, text) {
  await fillFields(page, {Message: text});
  await clickButton(page, 'Send');
}

test('acceptance check 9: a case sent offline arrives with its 3 photos', async ({page, context, secondPage}) => {
  await sendOfflineWithThreePhotos(page);

  await context.setOffline(false);

  await expectCaseWithThreePhotos(secondPage);
});

test('a queued case and its photos survive a reload', async ({page, context, secondPage}) => {
  await sendOfflineWithThreePhotos(page);

  // The network returns only after the first page has unloaded, so the second must send from storage.
  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/');

  await expectCaseWithThreePhotos(secondPage);
});

test('acceptance check 10: each side sees the other’s message, with read marks', async ({page, secondPage}) => {
  const chatPath = `/cases/${(await createSentCase(scenario)).id}/chat`;
  await openApp(page, scenario.dentist, chatPath);
  await openApp(secondPage, scenario.labOwner, chatPath);

  await sendMessage(page, 'Is the margin clear?');
  await sendMessage(secondPage, 'Yes, all round.');

  await expect(getVisibleText(secondPage, 'Is the margin clear?')).toBeVisible();
  await expect(getVisibleText(page, 'Yes, all round.')).toBeVisible();
  await expect(getControl(page, 'img', 'Read')).toBeVisible();
  await expect(getControl(secondPage, 'img', 'Read')).toBeVisible();
});

test('acceptance check 10: a message written offline is read after reconnecting', async ({
  page,
  context,
  secondPage,
}) => {
  const chatPath = `/cases/${(await createSentCase(scenario)).id}/chat`;
  await openApp(page, scenario.dentist, chatPath);
  await openApp(secondPage, scenario.labOwner, chatPath);
  await context.setOffline(true);
  await sendMessage(page, 'Is the margin clear?');
  await expect(getControl(page, 'img', 'Waiting to send')).toBeVisible();

  await context.setOffline(false);

  await expect(getControl(page, 'img', 'Read')).toBeVisible();
  await expect(secondPage.getByText('Is the margin clear?')).toHaveCount(1);
});
