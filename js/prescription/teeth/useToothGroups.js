import {useLineFields} from '../form/PrescriptionContext';

/** Returns the form's lines, with only the fields that the teeth step shows. */
export function useToothGroups() {
  return useLineFields(['id', 'groupKind', 'teeth', 'ponticTeeth', 'itemName']);
}
