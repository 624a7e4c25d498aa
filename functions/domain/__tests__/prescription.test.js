import {getFieldErrors} from '../fields.js';
import {buildSendablePrescriptionSchema, lineUpdatesSchema, prescriptionSchema} from '../prescription.js';

const LINE = {serviceItemId: 'crown', teeth: [36], shade: 'A2'};
const PHOTO = {
  id: 'photo',
  storagePath: 'cases/case/photo.jpg',
  width: 2048,
  height: 1536,
  takenAt: '2027-03-01T09:00:00.000Z',
};
const PRESCRIPTION = {patientId: 'patient', labId: 'lab', lines: [LINE], photos: [], dueDate: '2027-03-10'};

const buildPhotos = photoCount => Array.from({length: photoCount}, (_, index) => ({...PHOTO, id: `photo${index}`}));
const getErrors = overrides => getFieldErrors(prescriptionSchema.safeParse({...PRESCRIPTION, ...overrides}));
const parseLine = overrides => prescriptionSchema.parse({...PRESCRIPTION, lines: [{...LINE, ...overrides}]}).lines[0];

describe('prescriptionSchema', () => {
  it('accepts a prescription at every limit', () => {
    const lines = Array(32).fill({...LINE, quantity: 99, materialDetail: 'x'.repeat(500)});

    expect(getErrors({lines, photos: buildPhotos(20), notes: 'x'.repeat(2000)})).toEqual({});
  });

  it.each([undefined, null])('fills the optional fields that are %s', value => {
    const input = {...PRESCRIPTION, notes: value, enclosures: value, scanReference: value, disinfected: value};

    expect(prescriptionSchema.parse(input)).toMatchObject({
      notes: '',
      enclosures: [],
      scanReference: '',
      disinfected: false,
    });
  });

  it.each([
    ['patientId', 'patient-required', {patientId: null}],
    ['patientId', 'required', {patientId: 'a/b'}],
    ['labId', 'lab-required', {labId: null}],
    ['lines', 'teeth-required', {lines: []}],
    ['lines', 'too-many-lines:32', {lines: Array(33).fill(LINE)}],
    ['lines.1.id', 'duplicate-id', {lines: Array(2).fill({...LINE, id: 'line'})}],
    ['photos', 'too-many-photos:20', {photos: buildPhotos(21)}],
    ['photos.1.id', 'duplicate-id', {photos: [PHOTO, PHOTO]}],
    ['photos.0.width', 'out-of-range:1:2048', {photos: [{...PHOTO, width: 2049}]}],
    ['dueDate', 'invalid-date', {dueDate: '2027-02-29'}],
    ['notes', 'too-long:2000', {notes: 'x'.repeat(2001)}],
    ['remakeOf.reason', 'required', {remakeOf: {caseId: 'original'}}],
  ])('flags %s as %s', (fieldPath, code, overrides) => {
    expect(getErrors(overrides)).toEqual({[fieldPath]: code});
  });

  it('flags a null line and a null photo without throwing', () => {
    expect(Object.keys(getErrors({lines: [null], photos: [null]}))).toEqual(['lines.0', 'photos.0']);
  });
});

describe('a prescription line', () => {
  it.each([
    [{shade: ' '}, 'shade', 'shade-required'],
    [{shade: undefined}, 'shade', 'shade-required'],
    [{serviceItemId: null}, 'serviceItemId', 'item-required'],
    [{teeth: []}, 'teeth', 'teeth-required'],
    [{teeth: [19]}, 'teeth.0', 'invalid-tooth'],
    [{quantity: 0}, 'quantity', 'out-of-range:1:99'],
    [{quantity: 1.5}, 'quantity', 'out-of-range:1:99'],
    [{groupKind: 'bridge', teeth: [14]}, 'teeth', 'invalid-bridge'],
    [{groupKind: 'bridge', teeth: [14, 16]}, 'teeth', 'invalid-bridge'],
    [{groupKind: 'bridge', teeth: [14, 15], ponticTeeth: [14, 15]}, 'teeth', 'invalid-bridge'],
    [{groupKind: 'bridge', teeth: [14, 15], ponticTeeth: [16]}, 'teeth', 'invalid-bridge'],
    [{groupKind: 'single', teeth: [14, 15], ponticTeeth: [15]}, 'teeth', 'invalid-bridge'],
  ])('with %j has %s flagged as %s', (overrides, fieldPath, code) => {
    expect(getErrors({lines: [{...LINE, ...overrides}]})).toEqual({[`lines.0.${fieldPath}`]: code});
  });

  it('is flagged when it has no shade key', () => {
    expect(getErrors({lines: [{serviceItemId: 'crown', teeth: [36]}]})).toEqual({'lines.0.shade': 'shade-required'});
  });

  it('lists each tooth once, in chart order', () => {
    expect(parseLine({teeth: [21, 11, 12, 11]}).teeth).toEqual([12, 11, 21]);
  });

  it('is a bridge when it has a pontic, also a cantilever across the midline', () => {
    expect(parseLine({teeth: [11, 21], ponticTeeth: [21]}).groupKind).toBe('bridge');
  });

  it('keeps only the design details that are set', () => {
    const details = {margin: 'chamfer', retention: null, stumpShade: ' ', incisalShade: ' B1 '};

    expect(parseLine({details}).details).toEqual({margin: 'chamfer', incisalShade: 'B1'});
  });

  it.each([
    [{margin: 'bevel'}, 'lines.0.details.margin'],
    [{unitPrice: 1}, 'lines.0.details'],
  ])('rejects the design details %j', (details, fieldPath) => {
    expect(Object.keys(getErrors({lines: [{...LINE, details}]}))).toEqual([fieldPath]);
  });
});

describe('buildSendablePrescriptionSchema', () => {
  it.each([
    ['2027-03-09', {}],
    ['2027-03-10', {dueDate: 'before-tomorrow'}],
    ['2027-03-11', {dueDate: 'before-tomorrow'}],
  ])('on %s gives dueDate 2027-03-10 the errors %j', (today, expected) => {
    expect(getFieldErrors(buildSendablePrescriptionSchema(today).safeParse(PRESCRIPTION))).toEqual(expected);
  });
});

describe('lineUpdatesSchema', () => {
  it.each([{}, {shade: null, materialDetail: null, details: null}])('parses %j as no change', lineUpdates => {
    expect(lineUpdatesSchema.parse(lineUpdates)).toEqual({shade: null, materialDetail: null, details: null});
  });

  it.each(['teeth', 'serviceItemId', 'quantity', 'unitPriceSnapshot'])('rejects %s', fieldName => {
    expect(getFieldErrors(lineUpdatesSchema.safeParse({[fieldName]: 1}))).toEqual({'': 'not-amendable'});
  });
});
