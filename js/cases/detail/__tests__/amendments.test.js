import {screen} from '@testing-library/react-native';
import {readCollection} from '../../../../test/support/adminDocuments';
import {amendFirstLine, findTimelineEntry, openCaseDetail} from '../../../../test/support/caseDetail';
import {createCaseWithStatus} from '../../../../test/support/caseLifecycle';
import {createScenario, transitionCase} from '../../../../test/support/fixtures';
import {enterText, pressButton, pressControl} from '../../../../test/support/interactions';
import {failNextRequest} from '../../../../test/support/requestFailures';

const WAITING_TITLE = 'Waiting for the lab to acknowledge';

let scenario;
let labCase;

beforeEach(async () => {
  scenario = await createScenario();
  labCase = await createCaseWithStatus(scenario, 'accepted', {
    lines: [{serviceItemId: scenario.crown.id, teeth: [36], shade: 'A2', details: {margin: 'chamfer'}}],
  });
});

async function openAmendmentForm() {
  await openCaseDetail(scenario.dentist, labCase);
  await pressButton('Correct shade or details, Zirconia crown, FDI 36');
}

describe('the dentist’s correction', () => {
  it('shows the lab the old and the new shade, in a banner and on the timeline', async () => {
    const {view: labView} = await openCaseDetail(scenario.labOwner, labCase);
    await openAmendmentForm();
    await pressControl('radio', 'B1');

    await pressButton('Send amendment');

    await labView.findByRole('button', {name: 'Acknowledge'});
    expect(labView.getAllByText('Shade: A2 → B1')).toHaveLength(2);
  });

  it('records only the details that changed', async () => {
    await openAmendmentForm();
    await enterText('Material details', 'High translucency');
    await pressButton(/^Design details/);
    await pressControl('radio', 'Chamfer');

    await pressButton('Send amendment');

    await screen.findByText(WAITING_TITLE);
    const [amendment] = await readCollection(`cases/${labCase.id}/amendments`);
    expect(amendment.changes).toEqual([
      {field: 'materialDetail', oldValue: null, newValue: 'High translucency'},
      {field: 'margin', oldValue: 'chamfer', newValue: null},
    ]);
  });

  it('is refused when nothing changed', async () => {
    await openAmendmentForm();

    await pressButton('Send amendment');

    expect(await screen.findByText('Nothing was changed.')).toBeOnTheScreen();
  });

  it('is not discarded without a question', async () => {
    await openAmendmentForm();
    await pressControl('radio', 'B1');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is left without a question when its details were only viewed', async () => {
    await openAmendmentForm();
    await pressButton(/^Design details/);

    await pressButton('Back');

    expect(await screen.findByText('Case 1001')).toBeOnTheScreen();
  });

  it('is not offered after completion', async () => {
    await transitionCase(scenario.labOwner, labCase, 'completed');

    await openCaseDetail(scenario.dentist, labCase);

    expect(screen.queryByText('Correct shade or details')).not.toBeOnTheScreen();
  });

  it('is recorded once when it is sent again after a lost response', async () => {
    await openAmendmentForm();
    await pressControl('radio', 'B1');
    failNextRequest('amendCase', {isDelivered: true});
    await pressButton('Send amendment');
    await screen.findByText('Cuspline could not be reached.');

    await pressButton('Send amendment');

    await screen.findByText(WAITING_TITLE);
    expect(await readCollection(`cases/${labCase.id}/amendments`)).toHaveLength(1);
  });
});

describe('the lab', () => {
  beforeEach(async () => {
    await amendFirstLine(scenario.dentist, labCase, {shade: 'B1'});
    await openCaseDetail(scenario.labOwner, labCase);
  });

  it('cannot complete the case before it acknowledges', () => {
    expect(screen.getByRole('button', {name: 'Mark Completed'})).toBeDisabled();
  });

  it('loses the banner and can complete the case once it acknowledges', async () => {
    await pressButton('Acknowledge');

    await screen.findByRole('button', {name: 'Mark Completed', disabled: false});
    expect(screen.queryByText('Dr Ada Okafor amended this case')).not.toBeOnTheScreen();
  });

  it('keeps every amendment on the timeline, with its acknowledgement', async () => {
    await pressButton('Acknowledge');

    await amendFirstLine(scenario.dentist, labCase, {shade: 'C2'});

    expect(await findTimelineEntry('Acknowledged by Kenji Mori')).toHaveTextContent(/Shade: A2 → B1/);
    expect(await findTimelineEntry('Not acknowledged')).toHaveTextContent(/Shade: B1 → C2/);
  });
});
