import {FieldValue} from 'firebase-admin/firestore';
import {getReference} from '../common/documents.js';

function convertToIncrements(value) {
  switch (typeof value) {
    case 'number':
      return FieldValue.increment(value);
    case 'object':
      return Object.fromEntries(Object.entries(value).map(([name, child]) => [name, convertToIncrements(child)]));
    default:
      return value;
  }
}

/** Adds contribution through writer, a transaction or batch, without a read that concurrent completions would lock. */
export function incrementMonthlyStats(writer, labId, contribution) {
  const reference = getReference(`organizations/${labId}/monthlyStats/${contribution.month}`);
  writer.set(reference, convertToIncrements(contribution), {merge: true});
}
