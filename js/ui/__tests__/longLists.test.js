import {randomUUID} from 'node:crypto';
import {screen} from '@testing-library/react-native';
import {writeDocument} from '../../../test/support/adminDocuments';
import {createPatient, createScenario, createServiceItem} from '../../../test/support/fixtures';
import {pressButton} from '../../../test/support/interactions';
import {scrollToRow} from '../../../test/support/lists';
import {launchApp} from '../../../test/support/phoneApp';
import {selectTeeth} from '../../../test/support/prescriptionForm';

// Nine rows fill the viewport of FlashList's Jest setup.
const MAX_MOUNTED_COUNT = 36;
const NAMES = Array.from({length: 60}, (_, index) => `Row ${index + 10}`);
const MONTH = '2026-03';

let scenario;

function writeMonthStats({orgId}) {
  const practices = NAMES.map((name, index) => [`practice${index}`, {name, completedCount: 1, revenue: 100 - index}]);
  const fields = {month: MONTH, completedCount: 60, revenue: 4230, practices: Object.fromEntries(practices)};
  return writeDocument(`organizations/${orgId}/monthlyStats/${MONTH}`, fields);
}

async function openCatalogueSheet() {
  await launchApp({account: scenario.dentist, path: `prescriptions/${randomUUID()}?patientId=${scenario.patient.id}`});
  await selectTeeth([36]);
  await pressButton(/^All 6\d items/);
}

beforeAll(async () => {
  scenario = await createScenario();
  await Promise.all(NAMES.map(name => createServiceItem(scenario.labOwner, {name})));
  await writeMonthStats(scenario.labOwner);
});

describe.each([
  ['the Catalogue', () => launchApp({account: scenario.labOwner, path: 'catalogue'})],
  ['a lab’s price list', () => launchApp({account: scenario.dentist, path: `labs/${scenario.labOwner.orgId}`})],
  ['a prescription’s items', openCatalogueSheet],
  ['a month’s practices', () => launchApp({account: scenario.labOwner, path: `revenue/${MONTH}`})],
])('%s', (listName, openList) => {
  beforeEach(async () => {
    await openList();
    await screen.findByText(NAMES[5]);
  });

  it('mounts only the rows near the viewport', () => {
    expect(screen.getAllByText(/^Row \d+$/).length).toBeLessThanOrEqual(MAX_MOUNTED_COUNT);
  });

  it('mounts a later row when it is scrolled to', async () => {
    await scrollToRow(25);

    expect(await screen.findAllByText(/^Row (40|65)$/)).not.toEqual([]);
  });
});

it('mounts only the first of a prescription’s recent patients', async () => {
  const {dentist} = await createScenario();
  await Promise.all(NAMES.slice(0, 24).map(fullName => createPatient(dentist, {fullName})));
  await launchApp({account: dentist});

  await pressButton('New prescription');

  expect((await screen.findAllByText(/^Row \d+$/)).length).toBeLessThan(20);
});
