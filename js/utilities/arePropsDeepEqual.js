import {replaceEqualDeep} from '@tanstack/react-query';

/** A memo comparator for props that hold documents. One document is a different object in each query's result. */
export function arePropsDeepEqual(previousProps, nextProps) {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}
