import {createLocalization} from '../../strings/localization';
import {createToothFormatters} from '../../teeth/toothFormatters';
import {renderPrescriptionHtml} from '../renderPrescriptionHtml';

const LAB_CASE = {
  caseNumber: 1042,
  status: 'delayed',
  patientName: 'Maria Santos',
  patientBirthYear: 1968,
  patientReference: 'P-77',
  dentistName: 'Dr Ada Okafor',
  sentAt: new Date(2027, 0, 4, 16, 5).getTime(),
  dueDate: '2027-01-18',
  proposedDueDate: '2027-01-22',
  completedAt: null,
  remakeOf: {caseId: 'original', caseNumber: 1007, reason: 'fit'},
  notes: 'Match the texture of 13.',
  enclosures: ['impression', 'bite'],
  scanReference: 'TRIOS-88',
  disinfected: false,
};
const LINE = {
  itemName: 'Zirconia bridge',
  restorationType: 'bridge',
  groupKind: 'bridge',
  teeth: [16, 15, 14],
  ponticTeeth: [15],
  quantity: 3,
  shade: 'A3',
  material: 'Multilayer zirconia',
  materialDetail: 'Polished occlusal surface',
  details: {ponticDesign: 'ovate', stumpShade: 'ND3'},
};
const AMENDMENT = {
  itemName: LINE.itemName,
  teeth: LINE.teeth,
  changes: [{field: 'shade', oldValue: 'A2', newValue: 'A3'}],
  byUserName: 'Dr Ada Okafor',
  at: new Date(2027, 0, 6, 9, 0).getTime(),
  acknowledgedByName: 'Kenji Mori',
};
const DOCUMENTS = {
  labCase: LAB_CASE,
  lines: [LINE],
  amendments: [AMENDMENT],
  practice: {name: 'Harbour Dental', address: '12 Quay Street', phone: '555 0100', licenseNumber: 'DDS-4471'},
  lab: {name: 'Northlight Lab', address: '8 Kiln Road', phone: '', licenseNumber: 'CDL-902'},
};

function renderHtml({language = 'en', notation = 'fdi', ...documentOverrides} = {}) {
  const {strings, formatters} = createLocalization(language);
  const toothFormatters = createToothFormatters(notation, strings);
  return renderPrescriptionHtml({...DOCUMENTS, ...documentOverrides}, {strings, formatters, toothFormatters});
}

it.each([
  ['the case number', /Case 1042/],
  ['the practice', /Harbour Dental.*12 Quay Street.*555 0100.*Licence number: DDS-4471/s],
  ['the lab', /Northlight Lab.*8 Kiln Road.*Licence number: CDL-902/s],
  ['the patient', /Maria Santos.*Born 1968 · P-77/s],
  ['the chart', /Chart \(FDI numbers\).*<svg/s],
  ['the line', /Zirconia bridge.*FDI 14–16 · pontic 15 · quantity\s3.*A3/s],
  ['the teeth in words', /upper right first premolar to upper right first molar/],
  ['the design details', /Multilayer zirconia.*Polished occlusal surface.*ND3.*Ovate/s],
  ['the amendment', /Shade: A2 → A3.*January 6, 2027.*Acknowledged by Kenji Mori/s],
  ['both due dates', /January 18, 2027.*January 22, 2027/s],
  ['the remake', /Remake of case 1007.*Reason: Fit/s],
  ['the notes and enclosures', /Match the texture of 13.*Impression, Bite.*Not confirmed.*TRIOS-88/s],
  ['who sent it and when', /Sent by.*Dr Ada Okafor.*January 4, 2027, 4:05\sPM/s],
  ['a signature line', /Prescriber’s signature/],
])('prints %s', (description, expectedPattern) => {
  expect(renderHtml()).toMatch(expectedPattern);
});

it('omits the amendments heading when there are none', () => {
  expect(renderHtml({amendments: []})).not.toContain('Amendments');
});

it('uses the reader’s tooth notation', () => {
  expect(renderHtml({notation: 'universal'})).toContain('Universal 3–5 · pontic 4');
});

it.each([
  ['fr', /Fiche de laboratoire.*18 janvier 2027/s],
  ['es', /Prescripción de laboratorio.*18 de enero de 2027/s],
])('translates labels and dates to %s', (language, expectedPattern) => {
  expect(renderHtml({language})).toMatch(expectedPattern);
});

const MARKUP = '<b>bold & {{caseNumber}}';

it.each([
  ['the notes', {labCase: {...LAB_CASE, notes: MARKUP}}],
  ['the patient’s name', {labCase: {...LAB_CASE, patientName: MARKUP}}],
  ['a shade', {lines: [{...LINE, shade: MARKUP}]}],
  ['an amendment', {amendments: [{...AMENDMENT, changes: [{field: 'shade', oldValue: 'A2', newValue: MARKUP}]}]}],
  ['an address', {lab: {...DOCUMENTS.lab, address: MARKUP}}],
])('keeps markup in %s as text', (description, documentOverrides) => {
  const html = renderHtml(documentOverrides);

  expect(html).toContain('&lt;b&gt;bold &amp; {{caseNumber}}');
  expect(html).not.toContain('<b>');
});

it.each([
  ['bridge', 'FDI 14, 15 · splinted, no pontics · quantity'],
  ['single', 'FDI 14, 15 · quantity'],
])('describes two adjacent teeth of groupKind %s as "%s"', (groupKind, expectedText) => {
  const line = {...LINE, groupKind, teeth: [15, 14], ponticTeeth: [], quantity: 2};

  expect(renderHtml({lines: [line]})).toContain(expectedText);
});
