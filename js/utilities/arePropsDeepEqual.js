import {replaceEqualDeep} from '@tanstack/react-query';

/** A memo comparator for list rows. One document is a different object in the results of two successive searches. */
export function arePropsDeepEqual(previousProps, nextProps) {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}
