import {screen, waitFor} from '@testing-library/react-native';
import Papa from 'papaparse';
import {readFile} from '../../../test/nativeModules/fileSystem';
import Share from '../../../test/nativeModules/share';
import {createDentist, createLabOwner, lapseSubscription, renewSubscription} from '../../../test/support/accounts';
import {
  createCompletedCase,
  createLabLink,
  createPatient,
  createScenario,
  createSentCase,
  getDateInDays,
} from '../../../test/support/fixtures';
import {pressButton, pressControl} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';

const MONTH = getDateInDays(0).slice(0, 7);

let labOwner;

// Harbour Dental has $120.00 completed and one open case. Elm/Dental has $240.00 completed.
beforeAll(async () => {
  const scenario = await createScenario();
  const dentist = await createDentist({organizationName: 'Elm/Dental'});
  const patient = await createPatient(dentist, {fullName: 'Noor Haddad'});
  labOwner = scenario.labOwner;
  await createLabLink(dentist, labOwner);
  await createCompletedCase(scenario);
  await createCompletedCase(
    {...scenario, dentist, patient},
    {lines: [{serviceItemId: scenario.crown.id, teeth: [11, 21], shade: 'B1'}]},
  );
  await createSentCase(scenario);
});

beforeEach(() => renewSubscription(labOwner));

async function exportRows() {
  await pressButton('Export CSV');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const [{url}] = Share.open.mock.lastCall;
  return Papa.parse(await readFile(decodeURI(url)), {header: true}).data;
}

describe('Revenue History', () => {
  it('says so when the lab has completed nothing', async () => {
    await launchApp({account: await createLabOwner(), path: 'revenue'});

    expect(await screen.findByText('No revenue yet')).toBeOnTheScreen();
  });

  it('opens a month to its subtotals per practice', async () => {
    await launchApp({account: labOwner, path: 'revenue'});

    await pressButton(/\$360\.00/);

    expect(await screen.findByRole('radio', {name: /Elm\/Dental/})).toHaveTextContent(/1 case\$240\.00/);
  });

  it('opens a case from its row', async () => {
    await launchApp({account: labOwner, path: `revenue/${MONTH}`});

    await pressButton(/Noor Haddad/);

    expect(await screen.findByText('Case 1002')).toBeOnTheScreen();
  });

  it('explains a link to a month that does not exist', async () => {
    await launchApp({account: labOwner, path: 'revenue/2027-13'});

    expect(await screen.findByText('This could not be opened')).toBeOnTheScreen();
  });
});

describe('the CSV export', () => {
  it.each(['revenue', `revenue/${MONTH}`])('from %s has the completed cases only', async path => {
    await launchApp({account: labOwner, path});

    expect(await exportRows()).toMatchObject([{Amount: '240.00'}, {Amount: '120.00'}]);
  });

  it('is narrowed to the selected practice', async () => {
    await launchApp({account: labOwner, path: `revenue/${MONTH}`});

    await pressControl('radio', /Elm\/Dental/);

    expect(await exportRows()).toMatchObject([{Practice: 'Elm/Dental', Amount: '240.00'}]);
  });

  it('still works after a lapse', async () => {
    await launchApp({account: labOwner, path: 'revenue'});
    await screen.findByText('By month');

    await lapseSubscription(labOwner);
    await screen.findByText('Your plan has ended: view only.');

    expect(await exportRows()).toHaveLength(2);
  });
});
