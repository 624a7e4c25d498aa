import {joinDetails} from '../utilities/joinDetails';
import {isOverdue} from './dueDates';

export function formatWorkload(openCases, getLabToday, strings) {
  if (openCases.length === 0) {
    return strings.cases.noOpenCases;
  }
  const overdueCount = openCases.filter(labCase => isOverdue(labCase, getLabToday(labCase))).length;
  return joinDetails(
    strings.cases.openCaseCount(openCases.length),
    overdueCount > 0 && strings.cases.overdueCount(overdueCount),
  );
}
