import {screen, waitFor} from '@testing-library/react-native';
import * as snapshots from '../../../functions/domain/snapshots';
import {updateDocument} from '../../../test/support/adminDocuments';
import {createCase, createCases} from '../../../test/support/cases';
import {createScenario} from '../../../test/support/fixtures';
import {enterText} from '../../../test/support/interactions';
import {createNotifications} from '../../../test/support/notifications';
import {launchApp} from '../../../test/support/phoneApp';
import * as caseDescriptions from '../../cases/card/describeCase';

// Each render of a card describes its case, and each document that is read is parsed.
const describeCaseSpy = jest.spyOn(caseDescriptions, 'describeCase');
const parseSnapshotSpy = jest.spyOn(snapshots, 'parseSnapshot');

let scenario;

beforeEach(async () => {
  scenario = await createScenario();
});

function getRenderedPatientNames() {
  return [...new Set(describeCaseSpy.mock.calls.map(([labCase]) => labCase.patientName))];
}

describe('an inbox of three cases', () => {
  let cases;

  beforeEach(async () => {
    const patientNames = ['Liam Novak', 'Lina Haddad', 'Erik Berg'];
    cases = await Promise.all(patientNames.map(patientName => createCase(scenario, {patientName})));
    await launchApp({account: scenario.labOwner});
    await waitFor(() => expect(screen.getAllByText('Accept')).toHaveLength(3));
    describeCaseSpy.mockClear();
  });

  it('re-renders only the card whose case changed', async () => {
    await updateDocument(`cases/${cases[0].id}`, {status: 'accepted'});

    await screen.findByText('Accepted');
    expect(getRenderedPatientNames()).toEqual(['Liam Novak']);
  });

  it('re-renders no card for a search keystroke', async () => {
    await enterText(/or case number$/, 'l');

    await waitFor(() => expect(screen.queryByText('Erik Berg')).not.toBeOnTheScreen());
    expect(getRenderedPatientNames()).toEqual([]);
  });
});

it('reads at most 60 documents of a long history to open', async () => {
  const unreadCounts = {practice: 0, lab: 1};
  await Promise.all([
    createCases(scenario, 40, {status: 'completed', unreadCounts}),
    createCases(scenario, 21, {status: 'cancelled', unreadCounts}),
    createNotifications(scenario.labOwner, 62),
  ]);

  await launchApp({account: scenario.labOwner});

  await screen.findByText('40');
  await screen.findByText('62');
  const readPaths = new Set(parseSnapshotSpy.mock.calls.map(([snapshot]) => snapshot.ref.path));
  expect(readPaths.size).toBeGreaterThan(12);
  expect(readPaths.size).toBeLessThanOrEqual(60);
});
