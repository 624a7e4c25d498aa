import {screen, waitFor} from '@testing-library/react-native';
import {printAsync} from 'expo-print';
import Share from 'react-native-share';
import {setDeviceSettings} from '../../../test/nativeModules/localize';
import {createEmployee, lapseSubscription} from '../../../test/support/accounts';
import {updateDocument} from '../../../test/support/adminDocuments';
import {openCaseDetail} from '../../../test/support/caseDetail';
import {assignCase} from '../../../test/support/caseLifecycle';
import {createScenario, createSentCase} from '../../../test/support/fixtures';
import {pressButton} from '../../../test/support/interactions';
import {launchReadOnlyApp} from '../../../test/support/phoneApp';

let scenario;
let labCase;

beforeEach(async () => {
  scenario = await createScenario();
  labCase = await createSentCase(scenario);
});

/** Returns the options that the native print dialog receives. */
async function printCase() {
  await pressButton('Print or share');
  await pressButton('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  return printAsync.mock.lastCall[0];
}

it('prints both organizations’ details for an employee', async () => {
  const employee = await createEmployee(scenario.labOwner);
  await assignCase(scenario.labOwner, labCase, employee);
  await updateDocument(`organizations/${labCase.practiceId}`, {address: '12 Quay Street', licenseNumber: 'DDS-4471'});
  await updateDocument(`organizations/${labCase.labId}`, {address: '8 Kiln Road', licenseNumber: 'CDL-902'});
  await openCaseDetail(employee, labCase);

  const {html} = await printCase();

  expect(html).toMatch(/12 Quay Street.*DDS-4471.*8 Kiln Road.*CDL-902/s);
});

it('prints no price for a member who can see prices', async () => {
  await openCaseDetail(scenario.labOwner, labCase);

  const {html} = await printCase();

  expect(html).not.toMatch(/\$|Total/);
});

it.each([
  ['US', {width: 612, height: 792}],
  ['GB', {width: 595, height: 842}],
])('uses the paper size of the region %s', async (countryCode, expectedSize) => {
  setDeviceSettings({countryCode});
  await openCaseDetail(scenario.dentist, labCase);

  expect(await printCase()).toMatchObject(expectedSize);
});

it('prints after a lapse', async () => {
  await lapseSubscription(scenario.dentist);
  await launchReadOnlyApp(scenario.dentist, `cases/${labCase.id}`);

  const {html} = await printCase();

  expect(html).toContain('Maria Santos');
});

it('shares a PDF that is named after the case', async () => {
  await openCaseDetail(scenario.dentist, labCase);
  await pressButton('Print or share');

  await pressButton('Share as PDF');

  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  expect(Share.open.mock.lastCall[0].url).toMatch(/\/prescription-1001\.pdf$/);
});

it('offers Retry when printing fails', async () => {
  printAsync.mockRejectedValueOnce(new Error('The print service is unavailable'));
  await openCaseDetail(scenario.dentist, labCase);

  await printCase();

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
