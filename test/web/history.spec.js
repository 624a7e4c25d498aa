import {expect} from '@playwright/test';
import {createScenario, createSentCase} from '../support/fixtures';
import {clickButton, clickControl, fillFields, getControl, openApp} from './support/interactions';
import {openPhotosStep} from './support/prescriptionForm';
import {stopApp} from './support/stopApp';
import {test} from './support/test';
import {VIEWPORTS} from './support/viewports';

let scenario;

test.beforeEach(async () => {
  scenario = await createScenario();
});

async function expectEntry(page, [path, title]) {
  await expect(page).toHaveTitle(`${title} · Cuspline`);
  await expect(page).toHaveURL(path);
}

/** From the last of entries, each [path, title], goes Back to the first and then Forward to the last. */
async function expectHistory(page, entries) {
  await expectEntry(page, entries.at(-1));
  for (const entry of entries.slice(0, -1).reverse()) {
    await page.goBack();
    await expectEntry(page, entry);
  }
  for (const entry of entries.slice(1)) {
    await page.goForward();
    await expectEntry(page, entry);
  }
}

for (const [layoutName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`in the ${layoutName} layout`, () => {
    test.use({viewport});

    test('Back and Forward retrace tabs and pushed screens', async ({page}) => {
      const labCase = await createSentCase(scenario);
      await openApp(page, scenario.dentist, '/labs');

      await clickControl(page, 'tab', 'Patients');
      await clickControl(page, 'tab', 'Home');
      await clickButton(page, /^Maria Santos/);
      await clickButton(page, 'Chat');

      await expectHistory(page, [
        ['/labs', 'Labs'],
        ['/patients', 'Patients'],
        ['/', 'Home'],
        [`/cases/${labCase.id}`, 'Case'],
        [`/cases/${labCase.id}/chat`, 'Chat'],
      ]);
    });
  });
}

test('leaving a detail by the side menu keeps its list in the history', async ({page}) => {
  await page.setViewportSize(VIEWPORTS.wide);
  await openApp(page, scenario.dentist, '/patients');

  await clickButton(page, /Maria Santos/);
  await clickControl(page, 'tab', 'Labs');

  await expectHistory(page, [
    ['/patients', 'Patients'],
    ['/labs', 'Labs'],
  ]);
});

test('Back and Forward work after a reload', async ({page}) => {
  await openApp(page, scenario.dentist);
  await clickControl(page, 'tab', 'Patients');
  await clickButton(page, /Maria Santos/);
  const lastEntry = [`/patients/${scenario.patient.id}`, 'Patient history'];
  await expectEntry(page, lastEntry);

  await stopApp(page);
  await page.reload();

  await expectHistory(page, [['/', 'Home'], ['/patients', 'Patients'], lastEntry]);
});

test('Back goes back one prescription step and keeps its input', async ({page}) => {
  await openPhotosStep(page, scenario);

  await page.goBack();

  await expect(getControl(page, 'radio', 'A2')).toBeChecked();
  await expect(page).toHaveURL(/\/prescriptions\//);
});

test('Back asks before it discards typed input', async ({page}) => {
  await openApp(page, scenario.labOwner, '/catalogue');
  await clickButton(page, 'New item');
  await fillFields(page, {Name: 'Night guard'});

  await page.goBack();
  await clickButton(page, 'Keep editing');

  await expect(getControl(page, 'textbox', 'Name')).toHaveValue('Night guard');
  await expect(page).toHaveURL('/catalogue/new');
});
