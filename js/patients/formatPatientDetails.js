import {joinDetails} from '../utilities/joinDetails';

export function formatPatientDetails({birthYear, reference}, strings) {
  return joinDetails(birthYear && strings.patients.born(birthYear), reference);
}
