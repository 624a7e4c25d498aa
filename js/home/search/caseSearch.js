import {getQueryPrefix, matchesSearch} from '../../../functions/domain/search';
import {getOtherOrganizationName} from '../../cases/getOtherOrganizationName';

export function filterBySearch(cases, searchText, side) {
  return cases.filter(labCase =>
    matchesSearch(
      [labCase.patientName, labCase.caseNumber, getOtherOrganizationName(labCase, side)].join(' '),
      searchText,
    ),
  );
}

/**
 * Chooses the one word of searchText that the server filters by. An organization's name matches a large part of the
 * history, so a word that names none of knownCases' organizations is preferred.
 */
export function selectSearchPrefix(searchText, knownCases) {
  const organizationNames = [...new Set(knownCases.flatMap(({labName, practiceName}) => [labName, practiceName]))];
  const selectiveWords = searchText.split(/\s+/).filter(word => !matchesSearch(organizationNames.join(' '), word));
  return getQueryPrefix(selectiveWords.join(' ')) ?? getQueryPrefix(searchText);
}
