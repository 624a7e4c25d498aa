import {matchesSearch} from '../../functions/domain/search';

function hasSameWords(firstText, secondText) {
  return matchesSearch(firstText, secondText) && matchesSearch(secondText, firstText);
}

/** Two patients are likely one person if they share a reference, or share a name and have no conflicting birthYear. */
export function isLikelyDuplicate(first, second) {
  if (first.reference && second.reference && hasSameWords(first.reference, second.reference)) {
    return true;
  }
  const hasDifferentBirthYears = first.birthYear && second.birthYear && first.birthYear !== second.birthYear;
  return !hasDifferentBirthYears && hasSameWords(first.fullName, second.fullName);
}
