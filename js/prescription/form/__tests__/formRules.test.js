import {createEmptyDraft} from '../../../outbox/drafts';
import {createLine} from '../../lines/lineEdits';
import {estimateTotalPrice, getDueDate} from '../estimates';
import {buildFormValues} from '../formValues';
import {findFirstInvalidPosition} from '../steps';
import {validatePrescription} from '../validation';

const FRIDAY = '2027-01-08';
const SERVICE_ITEMS = [
  {id: 'crown', unitPrice: 12000, pricingUnit: 'tooth', turnaroundDays: 2},
  {id: 'denture', unitPrice: 18000, pricingUnit: 'arch', turnaroundDays: 10},
  {id: 'guard', unitPrice: 8500, pricingUnit: 'item', turnaroundDays: null},
];
const REFERENCES = {patient: {deletedAt: null}, lab: {id: 'lab'}, serviceItems: SERVICE_ITEMS, today: FRIDAY};

function buildLine(serviceItemId, overrides) {
  return {...createLine({groupKind: 'single', teeth: [36, 37]}), serviceItemId, shade: 'A2', ...overrides};
}

function buildValues(overrides) {
  const emptyValues = buildFormValues(createEmptyDraft('draft'));
  return {...emptyValues, patientId: 'patient', labId: 'lab', lines: [buildLine('crown')], ...overrides};
}

describe('getDueDate', () => {
  it.each([
    [['crown'], '2027-01-12'],
    [['crown', 'denture'], '2027-01-22'],
    [['guard'], '2027-01-15'],
  ])('prefills the items %j with %s', (serviceItemIds, expectedDate) => {
    const values = buildValues({lines: serviceItemIds.map(serviceItemId => buildLine(serviceItemId))});

    expect(getDueDate(values, REFERENCES)).toBe(expectedDate);
  });

  it('keeps a picked date', () => {
    expect(getDueDate(buildValues({dueDate: '2027-01-09'}), REFERENCES)).toBe('2027-01-09');
  });
});

describe('estimateTotalPrice', () => {
  it('sums the lines that have an item, each by its pricing unit', () => {
    const lines = [buildLine('crown'), buildLine('denture'), buildLine('guard', {quantity: ' 3 '}), buildLine(null)];

    expect(estimateTotalPrice(lines, SERVICE_ITEMS)).toBe(2 * 12000 + 18000 + 3 * 8500);
  });
});

describe('validatePrescription', () => {
  it.each([
    [{}, {}],
    [{dueDate: FRIDAY}, {dueDate: 'before-tomorrow'}],
    [{lines: []}, {lines: 'teeth-required'}],
  ])('maps the values %j to %j', (overrides, expectedErrors) => {
    expect(validatePrescription(buildValues(overrides), REFERENCES)).toEqual(expectedErrors);
  });

  it.each([
    [{patient: {deletedAt: 1}}, {patientId: 'patient-unavailable'}],
    [{lab: null}, {labId: 'lab-unavailable'}],
    [{serviceItems: []}, {'lines.0.serviceItemId': 'item-unavailable'}],
  ])('maps the references %j to %j', (overrides, expectedErrors) => {
    expect(validatePrescription(buildValues(), {...REFERENCES, ...overrides})).toEqual(expectedErrors);
  });

  it('accepts references that have not loaded', () => {
    expect(validatePrescription(buildValues(), {today: FRIDAY})).toEqual({});
  });

  it.each(['', '0', '100', '1.5', 'two'])('flags the typed quantity "%s"', quantity => {
    const values = buildValues({lines: [buildLine('guard', {quantity})]});

    expect(validatePrescription(values, REFERENCES)).toEqual({'lines.0.quantity': 'out-of-range:1:99'});
  });

  it('ignores the hidden quantity of an item that is priced per tooth', () => {
    const values = buildValues({lines: [buildLine('crown', {quantity: '0'})]});

    expect(validatePrescription(values, REFERENCES)).toEqual({});
  });
});

describe('findFirstInvalidPosition', () => {
  it.each([
    [[], {stepName: 'review'}],
    [['dueDate'], {stepName: 'details'}],
    [['dueDate', 'labId'], {stepName: 'patient'}],
    [['lines.0.shade', 'lines.1.teeth'], {stepName: 'teeth'}],
    [['lines.10.serviceItemId', 'lines.2.shade'], {stepName: 'lines', lineIndex: 2}],
  ])('maps errors at %j to %j', (paths, expectedPosition) => {
    const fieldErrors = Object.fromEntries(paths.map(path => [path, 'required']));

    expect(findFirstInvalidPosition(fieldErrors)).toMatchObject(expectedPosition);
  });
});
