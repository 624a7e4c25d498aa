import {PRODUCTION_STATUSES} from '../../../functions/domain/caseStatus';
import {NO_SHADE} from '../../../functions/domain/designDetails';
import {joinDetails} from '../../utilities/joinDetails';

/** Returns [itemName, teeth, shade], with a count of the other lines in place of the shade when there are several. */
function getWorkParts({lineSummaries, draftLines}, {strings, toothFormatters}) {
  const [line, ...otherLines] = lineSummaries ?? draftLines;
  if (!line) {
    return [strings.cases.noTeeth];
  }
  return [
    line.itemName || strings.cases.noItem,
    line.groupKind === 'arch' ? toothFormatters.formatGroupTitle(line) : toothFormatters.formatTeeth(line.teeth),
    otherLines.length > 0 ? `+${otherLines.length}` : line.shade !== NO_SHADE && line.shade,
  ];
}

function getPartyName({status, labName, practiceName, assigneeName}, {role, strings}) {
  if (role === 'dentist') {
    return labName || strings.cases.noLab;
  }
  const isInProduction = PRODUCTION_STATUSES.includes(status);
  return role === 'technician' && isInProduction && assigneeName ? assigneeName : practiceName;
}

function getMarks({status, declineReason, unacknowledgedAmendmentCount, remakeOf, assigneeName}, {role, strings}) {
  const texts = strings.cases.marks;
  const isAmended = status !== 'cancelled' && unacknowledgedAmendmentCount > 0;
  return [
    status === 'sent' && declineReason && {label: texts.declined, icon: 'cancel', tone: 'danger'},
    isAmended && {label: texts.amended, icon: 'file-edit-outline', tone: 'warning'},
    remakeOf && {label: texts.remake, icon: 'repeat', tone: 'neutral'},
    role === 'technician' &&
      status === 'sent' &&
      assigneeName && {label: assigneeName, icon: 'account-outline', tone: 'neutral'},
  ].filter(Boolean);
}

/**
 * Returns a card's {title, work, reference, marks}, where marks are Pill props. context is {role, isPatientHidden,
 * strings, formatters, toothFormatters}.
 */
export function describeCase(labCase, context) {
  const {isPatientHidden, strings, formatters} = context;
  const {patientName, caseNumber, sentAt} = labCase;
  const headingParts = isPatientHidden
    ? [...getWorkParts(labCase, context), sentAt && strings.cases.sentOn(formatters.formatShortDate(sentAt))]
    : [patientName || strings.cases.noPatient, ...getWorkParts(labCase, context)];
  const [title, ...workParts] = headingParts;
  return {
    title,
    work: joinDetails(...workParts),
    reference: joinDetails(caseNumber && strings.cases.caseNumber(caseNumber), getPartyName(labCase, context)),
    marks: getMarks(labCase, context),
  };
}
