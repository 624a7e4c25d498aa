import {formatPatientDetails} from '../../patients/formatPatientDetails';
import {joinDetails} from '../../utilities/joinDetails';

export function formatOtherParty({labName, dentistName, practiceName}, side) {
  return side === 'lab' ? joinDetails(dentistName, practiceName) : labName;
}

export function formatCasePatientDetails({patientBirthYear, patientReference}, strings) {
  return formatPatientDetails({birthYear: patientBirthYear, reference: patientReference}, strings);
}

export function formatRemakeReason({reason}, strings) {
  return strings.restorations.detailSummary(strings.caseDetail.reason, strings.restorations.remakeReasons[reason]);
}

/** Returns [{label, value}] for what was sent with the prescription. Enclosures always state their disinfection. */
export function describeEnclosures({enclosures, scanReference, disinfected}, strings) {
  const texts = strings.caseDetail;
  return [
    {label: texts.enclosures, value: enclosures.map(name => strings.restorations.enclosures[name]).join(', ')},
    {label: texts.disinfected, value: disinfected ? texts.yes : enclosures.length > 0 && texts.notConfirmed},
    {label: texts.scanReference, value: scanReference},
  ].filter(({value}) => value);
}
