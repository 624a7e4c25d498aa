import Papa from 'papaparse';
import {getLocalDate} from '../../functions/domain/dates';
import {createPriceInputFormatter} from '../../functions/domain/money';
import {getLineTotal} from '../../functions/domain/pricing';

const LINE_BREAK = '\r\n';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Each column's value for one line of a case. The keys select the headers in strings.revenue.columns. */
function createColumns({currency, timeZone, strings, locale, formatTeeth}) {
  const formatAmount = createPriceInputFormatter(currency, locale);
  return {
    completedDate: casePrice => getLocalDate(casePrice.completedAt, timeZone),
    caseNumber: casePrice => casePrice.caseNumber,
    practice: casePrice => casePrice.practiceName,
    patient: casePrice => casePrice.patientName,
    item: (casePrice, line) => line.itemName,
    restorationType: (casePrice, line) => strings.catalogue.restorationTypes[line.restorationType],
    // The notation's label also keeps Excel from reading a span as a date.
    teeth: (casePrice, line) => formatTeeth(line.teeth),
    quantity: (casePrice, line) => line.quantity,
    unitPrice: (casePrice, line) => formatAmount(line.unitPriceSnapshot),
    amount: (casePrice, line) => formatAmount(getLineTotal(line)),
    currency: () => currency,
  };
}

/** Creates a CSV builder with one row per case line, so that the amount column sums to the revenue. */
export function createRevenueCsv(context) {
  const columns = createColumns(context);
  // Where the decimal separator is a comma, Excel expects semicolons between fields.
  const delimiter = (0.5).toLocaleString(context.locale).includes(',') ? ';' : ',';
  const formatRows = rows => Papa.unparse(rows, {delimiter, newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN});
  const getRow = (casePrice, line) => Object.values(columns).map(getValue => getValue(casePrice, line));
  const chunks = [formatRows([Object.keys(columns).map(name => context.strings.revenue.columns[name])])];

  return {
    appendCases(casePrices) {
      chunks.push(formatRows(casePrices.flatMap(casePrice => casePrice.lines.map(line => getRow(casePrice, line)))));
    },
    getContent: () => Papa.BYTE_ORDER_MARK + chunks.filter(Boolean).join(LINE_BREAK),
  };
}
