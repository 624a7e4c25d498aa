import {createLocalization} from '../../strings/localization';
import {createToothFormatters} from '../../teeth/toothFormatters';
import {describeCase} from '../card/describeCase';

const {strings, formatters} = createLocalization('en');
const CROWN = {itemName: 'Zirconia crown', groupKind: 'single', teeth: [36], shade: 'A2'};
const BRIDGE = {itemName: 'Zirconia bridge', groupKind: 'bridge', teeth: [16, 15, 14], shade: 'A2'};

function buildContext(overrides) {
  return {role: 'dentist', strings, formatters, toothFormatters: createToothFormatters('fdi', strings), ...overrides};
}

function buildCase(overrides) {
  return {
    status: 'sent',
    caseNumber: 1042,
    patientName: 'Maria Santos',
    labName: 'Northlight Lab',
    practiceName: 'Harbour Dental',
    assigneeName: 'Ines Duarte',
    lineSummaries: [CROWN],
    sentAt: new Date(2020, 0, 4).getTime(),
    ...overrides,
  };
}

it.each([
  ['Zirconia crown · FDI 36 · A2', [CROWN]],
  ['Zirconia crown · FDI 36', [{...CROWN, shade: 'N/A'}]],
  ['Zirconia bridge · FDI 14–16 · +1', [BRIDGE, CROWN]],
])('summarizes the work as "%s"', (expectedWork, lineSummaries) => {
  expect(describeCase(buildCase({lineSummaries}), buildContext()).work).toBe(expectedWork);
});

it.each([
  ['dentist', 'accepted', '#1042 · Northlight Lab'],
  ['technician', 'sent', '#1042 · Harbour Dental'],
  ['technician', 'accepted', '#1042 · Ines Duarte'],
  ['employee', 'accepted', '#1042 · Harbour Dental'],
])('gives the %s of a %s case the reference "%s"', (role, status, expectedReference) => {
  expect(describeCase(buildCase({status}), buildContext({role})).reference).toBe(expectedReference);
});

it.each([
  [{declineReason: 'No capacity'}, ['Declined']],
  [{unacknowledgedAmendmentCount: 1}, ['Amended']],
  [{remakeOf: {caseId: 'original'}}, ['Remake']],
  [{status: 'cancelled', declineReason: 'No capacity', unacknowledgedAmendmentCount: 1}, []],
])('marks %j with %j', (overrides, expectedLabels) => {
  const {marks} = describeCase(buildCase(overrides), buildContext());

  expect(marks.map(({label}) => label)).toEqual(expectedLabels);
});

it('names what an empty draft still lacks', () => {
  const draft = {status: 'draft', patientName: '', labName: '', draftLines: []};

  expect(describeCase(draft, buildContext())).toMatchObject({
    title: 'No patient yet',
    work: 'No teeth yet',
    reference: 'No lab yet',
  });
});

it('uses the item as the title when the patient is hidden', () => {
  expect(describeCase(buildCase(), buildContext({isPatientHidden: true}))).toMatchObject({
    title: 'Zirconia crown',
    work: 'FDI 36 · A2 · Sent Jan 4, 2020',
  });
});
