import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';
import Papa from 'papaparse';
import {createCompletedCase, createScenario, createSentCase} from '../support/fixtures';
import {clickButton, getVisibleText, openApp} from './support/interactions';
import {createPhotoFile, expectDecodedPhotos} from './support/photos';
import {openPhotosStep} from './support/prescriptionForm';
import {test} from './support/test';

/** Runs in the page. A headless browser has no print dialog, so this stores the text that a frame prints. */
function recordPrintedText() {
  function observeFrame({target: {contentWindow}}) {
    contentWindow?.addEventListener('beforeprint', () => {
      window.printedText = contentWindow.document.body.textContent;
    });
  }
  document.addEventListener('load', observeFrame, {capture: true});
}

let scenario;

test.beforeEach(async () => {
  scenario = await createScenario();
});

test('photos dropped on the form are attached', async ({page}) => {
  await openPhotosStep(page, scenario);
  const files = await Promise.all(['A1', 'A2'].map(createPhotoFile));

  await getVisibleText(page, 'Add photos').drop({files});

  await expectDecodedPhotos(page, 2);
});

test('Revenue History downloads a CSV of the completed cases', async ({page}) => {
  await createCompletedCase(scenario);
  await openApp(page, scenario.labOwner, '/revenue');

  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Export CSV')]);

  const {data: rows} = Papa.parse(await readFile(await download.path(), 'utf8'), {header: true, skipEmptyLines: true});
  expect(download.suggestedFilename()).toBe('Revenue.csv');
  expect(rows).toMatchObject([{Practice: 'Harbour Dental', Item: 'Zirconia crown', Amount: '120.00'}]);
});

test('Case Detail prints the prescription', async ({page}) => {
  const labCase = await createSentCase(scenario);
  await openApp(page, scenario.labOwner, `/cases/${labCase.id}`);
  await page.evaluate(recordPrintedText);

  await clickButton(page, 'Print or share');
  await clickButton(page, 'Print or save as PDF');

  await expect.poll(() => page.evaluate(() => window.printedText)).toMatch(/Maria Santos.*Zirconia crown/s);
});
