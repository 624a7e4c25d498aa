import Mustache from 'mustache';
import {describeAmendment} from '../cases/detail/amendments/describeAmendment';
import {describeEnclosures, formatCasePatientDetails, formatRemakeReason} from '../cases/detail/describePrescription';
import {describeDetails, formatPontics, formatShade} from '../restorations/describeLine';
import {renderChartSvg} from '../teeth/renderChartSvg';
import {joinDetails} from '../utilities/joinDetails';
import {PRESCRIPTION_TEMPLATE} from './prescriptionTemplate';

// A page outlives the day on which it is printed, so it never says "Today" or omits the year.
function formatInstant(instant, {formatLongDate, formatTime}) {
  return `${formatLongDate(instant)}, ${formatTime(instant)}`;
}

function describeParty(heading, name, {address, phone, licenseNumber}, strings) {
  const license = licenseNumber && strings.restorations.detailSummary(strings.print.licenseNumber, licenseNumber);
  return {heading, name, details: [address, phone, license].filter(Boolean)};
}

function describeFacts({sentAt, dueDate, proposedDueDate, completedAt, remakeOf}, {strings, formatters}) {
  const texts = strings.caseDetail;
  const describeDate = (label, date) => date && {label, value: formatters.formatLongDate(date)};
  return [
    describeDate(strings.print.sentDate, sentAt),
    describeDate(texts.dueDate, dueDate),
    describeDate(texts.proposedDueDate, proposedDueDate),
    describeDate(texts.shippedDate, completedAt),
    remakeOf && {label: texts.remake.original(remakeOf.caseNumber), value: formatRemakeReason(remakeOf, strings)},
  ].filter(Boolean);
}

function describePrintedLine(line, {strings, toothFormatters}) {
  const {itemName, teeth, quantity, shade} = line;
  const {formatTeeth, formatToothNumbers, formatTeethInWords} = toothFormatters;
  return {
    itemName,
    summary: joinDetails(
      formatTeeth(teeth),
      formatPontics(line, strings, formatToothNumbers),
      strings.restorations.quantity(quantity),
    ),
    teethInWords: formatTeethInWords(teeth),
    shade: formatShade(shade, strings),
    details: describeDetails(line, strings),
  };
}

function describePrintedAmendment(amendment, {strings, formatters, toothFormatters}) {
  const {restoration, changes, acknowledgement} = describeAmendment(amendment, strings, toothFormatters);
  const attribution = joinDetails(formatInstant(amendment.at, formatters), amendment.byUserName, acknowledgement);
  return {restoration, changes, attribution};
}

/** Renders a sent case as a printable page without amounts. context is {strings, formatters, toothFormatters}. */
export function renderPrescriptionHtml({labCase, lines, amendments, practice, lab}, context) {
  const {strings, formatters, toothFormatters} = context;
  const {caseNumber, patientName, dentistName, notes} = labCase;
  return Mustache.render(PRESCRIPTION_TEMPLATE, {
    locale: formatters.locale,
    labels: {...strings.print, notes: strings.caseDetail.notes, shade: strings.restorations.fields.shade},
    caseNumber,
    caseTitle: strings.caseDetail.title(caseNumber),
    status: strings.cases.statuses[labCase.status],
    patientName,
    patientDetails: joinDetails(strings.caseDetail.patient, formatCasePatientDetails(labCase, strings)),
    parties: [
      describeParty(strings.print.practice, joinDetails(dentistName, practice.name), practice, strings),
      describeParty(strings.print.lab, lab.name, lab, strings),
    ],
    facts: describeFacts(labCase, context),
    chartTitle: strings.print.chart(toothFormatters.notationName),
    chartSvg: renderChartSvg({lines, notation: toothFormatters.notation, strings}),
    lines: lines.map(line => describePrintedLine(line, context)),
    amendments: amendments.map(amendment => describePrintedAmendment(amendment, context)),
    notes,
    enclosures: describeEnclosures(labCase, strings),
    dentistName,
    sentAt: formatInstant(labCase.sentAt, formatters),
  });
}
