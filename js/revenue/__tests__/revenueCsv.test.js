import Papa from 'papaparse';
import {createLocalization} from '../../strings/localization';
import {createToothFormatters} from '../../teeth/toothFormatters';
import {createRevenueCsv} from '../revenueCsv';

const CASE_PRICE = {
  caseNumber: 1042,
  practiceName: 'Harbour Dental',
  patientName: 'Chloé Muñoz',
  completedAt: Date.parse('2027-01-31T20:00:00Z'),
  lines: [
    {itemName: 'E.max onlay', restorationType: 'inlay_onlay', teeth: [36], quantity: 2, unitPriceSnapshot: 120050},
  ],
};

function buildCsv(pages, {locale = 'en-US', currency = 'USD', timeZone = 'UTC'} = {}) {
  const {strings} = createLocalization('en');
  const {formatTeeth} = createToothFormatters('fdi', strings);
  const csv = createRevenueCsv({currency, timeZone, strings, locale, formatTeeth});
  pages.forEach(csv.appendCases);
  return csv.getContent();
}

function parseRows(content) {
  return Papa.parse(content, {header: true}).data;
}

describe('createRevenueCsv', () => {
  it('starts with a byte order mark', () => {
    expect(buildCsv([[CASE_PRICE]])).toMatch(/^\ufeffCompleted,Case,/);
  });

  it('writes a line with labels and plain numbers', () => {
    expect(parseRows(buildCsv([[CASE_PRICE]]))).toEqual([
      {
        Completed: '2027-01-31',
        Case: '1042',
        Practice: 'Harbour Dental',
        Patient: 'Chloé Muñoz',
        Item: 'E.max onlay',
        Type: 'Inlay or onlay',
        Teeth: expect.stringMatching(/^FDI\s36$/),
        Quantity: '2',
        'Unit price': '1200.50',
        Amount: '2401.00',
        Currency: 'USD',
      },
    ]);
  });

  it('joins pages without blank rows', () => {
    expect(parseRows(buildCsv([[CASE_PRICE], [CASE_PRICE], []]))).toHaveLength(2);
  });

  it('dates a case in the lab’s time zone', () => {
    expect(parseRows(buildCsv([[CASE_PRICE]], {timeZone: 'Asia/Tokyo'}))).toMatchObject([{Completed: '2027-02-01'}]);
  });

  it('uses semicolons where the decimal separator is a comma', () => {
    expect(buildCsv([[CASE_PRICE]], {locale: 'fr-FR'})).toMatch(/;2;1200,50;2401,00;USD$/);
  });

  it.each([
    ['JPY', '240100'],
    ['KWD', '240.100'],
  ])('writes a %s amount as %s', (currency, expectedAmount) => {
    expect(parseRows(buildCsv([[CASE_PRICE]], {currency}))).toMatchObject([{Amount: expectedAmount}]);
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['=1+1\nSantos', "'=1+1\nSantos"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['Santos, "Mia"', 'Santos, "Mia"'],
  ])('keeps the name %j as text', (patientName, expectedCell) => {
    expect(parseRows(buildCsv([[{...CASE_PRICE, patientName}]]))).toMatchObject([{Patient: expectedCell}]);
  });
});
