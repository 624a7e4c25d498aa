import {fireEventAsync, screen} from '@testing-library/react-native';
import {setIsConnected} from '../../../../test/nativeModules/netInfo';
import {createEmployee} from '../../../../test/support/accounts';
import {updateDocument, writeDocument} from '../../../../test/support/adminDocuments';
import {findTimelineEntry, openCaseDetail} from '../../../../test/support/caseDetail';
import {assignCase, createDraft} from '../../../../test/support/caseLifecycle';
import {createScenario, createSentCase, getDateInDays} from '../../../../test/support/fixtures';
import {pressButton} from '../../../../test/support/interactions';
import {launchApp} from '../../../../test/support/phoneApp';
import {createEmptyDraft} from '../../../outbox/drafts';

let scenario;
let labCase;

beforeEach(async () => {
  scenario = await createScenario();
  const details = {margin: 'chamfer', stumpShade: 'ND3'};
  labCase = await createSentCase(scenario, {
    lines: [{serviceItemId: scenario.crown.id, teeth: [26], shade: 'A2', materialDetail: 'Polished', details}],
    notes: 'Match the texture of 27.',
    enclosures: ['impression', 'bite'],
    scanReference: 'TRIOS-88',
    disinfected: true,
  });
});

describe('the prescription', () => {
  it('shows the lab everything that the dentist entered', async () => {
    const expectedTexts = [
      'Maria Santos',
      'Born 1968',
      'Zirconia crown',
      'A2',
      'Multilayer zirconia',
      'Polished',
      'Chamfer',
      'ND3',
      'Match the texture of 27.',
      'Impression, Bite',
      'TRIOS-88',
      'Disinfected',
    ];

    await openCaseDetail(scenario.labOwner, labCase);

    expect(expectedTexts.filter(text => screen.queryAllByText(text).length === 0)).toEqual([]);
  });

  it.each([
    ['fdi', /^FDI 26 /],
    ['universal', /^Universal 14 /],
  ])('names the same tooth for a user of %s numbers', async (toothNotation, expectedNumber) => {
    await updateDocument(`users/${scenario.labOwner.userId}`, {toothNotation});

    await openCaseDetail(scenario.labOwner, labCase);

    expect(screen.getByText(expectedNumber)).toBeOnTheScreen();
    expect(screen.getByText('upper left first molar')).toBeOnTheScreen();
  });

  it('adds a photo that arrives while it is open', async () => {
    await openCaseDetail(scenario.labOwner, labCase);

    await writeDocument(`cases/${labCase.id}/photos/first`, {
      caseId: labCase.id,
      index: 0,
      storagePath: `cases/${labCase.id}/first.jpg`,
      width: 800,
      height: 600,
      uploadState: 'pending',
      takenAt: new Date(),
    });

    expect(await screen.findByLabelText(/^Photo 1 of 1/)).toBeOnTheScreen();
  });
});

describe('amounts', () => {
  it.each(['dentist', 'labOwner'])('are shown to the %s for the line and the total', async accountName => {
    await openCaseDetail(scenario[accountName], labCase);

    expect(screen.getAllByText('$120.00')).toHaveLength(2);
  });

  it('are neither shown to nor requested by an employee', async () => {
    const employee = await createEmployee(scenario.labOwner);
    await assignCase(scenario.labOwner, labCase, employee);

    await openCaseDetail(employee, labCase);

    expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
    // The rules refuse an employee's read of casePrices, which would show this notice.
    expect(screen.queryByText('Part of this case could not be loaded')).not.toBeOnTheScreen();
  });
});

describe('the summary', () => {
  it('counts the unread messages of the reader’s side on the Chat button', async () => {
    await updateDocument(`cases/${labCase.id}`, {unreadCounts: {practice: 5, lab: 2}});

    await openCaseDetail(scenario.labOwner, labCase);

    expect(screen.getByRole('button', {name: 'Chat, 2 unread messages'})).toBeOnTheScreen();
  });

  it('says by how many days the case is overdue', async () => {
    await updateDocument(`cases/${labCase.id}`, {dueDate: getDateInDays(-3)});

    await openCaseDetail(scenario.dentist, labCase);

    expect(screen.getByText('3 days overdue')).toBeOnTheScreen();
  });

  it('says that the other party has closed its account', async () => {
    await updateDocument(`organizations/${scenario.labOwner.orgId}`, {deletedAt: new Date()});

    await openCaseDetail(scenario.dentist, labCase);

    expect(screen.getByText('Northlight Lab has closed its Cuspline account.')).toBeOnTheScreen();
  });

  it('moves into the header in a wide pane', async () => {
    await openCaseDetail(scenario.labOwner, labCase);

    await fireEventAsync(screen.getByTestId('case-detail-pane'), 'layout', {nativeEvent: {layout: {width: 760}}});

    expect(screen.getByText('Case 1001 · Dr Ada Okafor · Harbour Dental')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function openCachedCase() {
    await launchApp({account: scenario.labOwner});
    await screen.findByText('Maria Santos');
    setIsConnected(false);
    await screen.findByText('You are offline. Changes need a connection.');
    await pressButton(/^Maria Santos/);
    await screen.findByText('Not available offline');
  }

  it('shows the cached row and says what is missing', async () => {
    await openCachedCase();

    expect(screen.getByText('Zirconia crown')).toBeOnTheScreen();
    expect(screen.getByText('Match the texture of 27.')).toBeOnTheScreen();
    expect(screen.getByText(/^Materials, design details, photos and the timeline will load/)).toBeOnTheScreen();
  });

  it('loads the rest after reconnecting', async () => {
    await openCachedCase();

    setIsConnected(true);

    expect(await findTimelineEntry('Sent')).toHaveTextContent(/Dr Ada Okafor/);
  });
});

describe('a link', () => {
  it.each(['dentist', 'labOwner'])('to an unknown case is explained to the %s', async accountName => {
    await launchApp({account: scenario[accountName], path: 'cases/unknown'});

    expect(await screen.findByText('This does not exist, or you do not have access to it.')).toBeOnTheScreen();
  });

  it('to a draft opens the prescription form', async () => {
    const {id, ...draftFields} = createEmptyDraft('unused');
    const draft = await createDraft(scenario, draftFields);

    await launchApp({account: scenario.dentist, path: `cases/${draft.id}`});

    expect(await screen.findByRole('heading', {name: 'Patient and lab'})).toBeOnTheScreen();
  });
});
