import projectIndexConfig from '../../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['==', 'in'];
const ARRAY_OPERATORS = ['array-contains', 'array-contains-any'];
const INEQUALITY_OPERATORS = ['<', '<=', '>', '>=', '!=', 'not-in'];
const ORDER_BY_DIRECTION = {asc: 'ASCENDING', desc: 'DESCENDING'};

// A term is {fieldPath, modes}: a queried field, and the index modes that can serve it.

function getFilteredFields(filters, operators) {
  return [...new Set(filters.filter(([, operator]) => operators.includes(operator)).map(([fieldPath]) => fieldPath))];
}

/** Firestore appends each inequality field that orderBy omits, by name, in the direction of the last orderBy entry. */
function getSortTerms(filters, orderBy) {
  const implicitOrderBy = getFilteredFields(filters, INEQUALITY_OPERATORS)
    .filter(fieldPath => !orderBy.some(([orderedField]) => orderedField === fieldPath))
    .sort()
    .map(fieldPath => [fieldPath, orderBy.at(-1)?.[1]]);
  return [...orderBy, ...implicitOrderBy].map(([fieldPath, direction = 'asc']) => ({
    fieldPath,
    modes: [ORDER_BY_DIRECTION[direction]],
  }));
}

function getFilterTerms(filters, sortTerms) {
  return [
    ...getFilteredFields(filters, EQUALITY_OPERATORS).map(fieldPath => ({
      fieldPath,
      modes: ['ASCENDING', 'DESCENDING'],
    })),
    ...getFilteredFields(filters, ARRAY_OPERATORS).map(fieldPath => ({fieldPath, modes: ['CONTAINS']})),
  ].filter(term => !sortTerms.some(({fieldPath}) => fieldPath === term.fieldPath));
}

function servesTerm({fieldPath, order, arrayConfig}, term) {
  return fieldPath === term.fieldPath && term.modes.includes(order ?? arrayConfig);
}

/** A field has automatic indexes unless it, or else its nearest enclosing map, has an override. */
function hasSingleFieldIndex(term, fieldOverrides) {
  const [override] = fieldOverrides
    .filter(({fieldPath}) => fieldPath === '*' || `${term.fieldPath}.`.startsWith(`${fieldPath}.`))
    .sort((first, second) => second.fieldPath.length - first.fieldPath.length);
  return (
    !override ||
    override.indexes.some(
      index => index.queryScope === 'COLLECTION' && servesTerm({...index, fieldPath: term.fieldPath}, term),
    )
  );
}

/** Returns the terms that an index serves: none, unless its fields are some of filterTerms followed by sortTerms. */
function getServedTerms({fields, queryScope}, filterTerms, sortTerms) {
  const sortFields = fields.slice(-sortTerms.length);
  const servedTerms = fields
    .slice(0, -sortTerms.length)
    .map(field => filterTerms.find(term => servesTerm(field, term)));
  const isUsable =
    queryScope === 'COLLECTION' &&
    sortFields.length === sortTerms.length &&
    sortFields.every((field, index) => servesTerm(field, sortTerms[index])) &&
    servedTerms.every(Boolean);
  return isUsable ? [...servedTerms, ...sortTerms] : [];
}

/**
 * Reports whether indexConfig serves a query definition, which the emulator does not enforce. Firestore merges
 * single-field indexes for a query without a sort order, and composite indexes that end in the same sort order.
 */
export function isQueryIndexed({collectionPath, filters = [], orderBy = []}, indexConfig = projectIndexConfig) {
  const isForCollection = ({collectionGroup}) => collectionGroup === collectionPath.split('/').at(-1);
  const sortTerms = getSortTerms(filters, orderBy);
  const filterTerms = getFilterTerms(filters, sortTerms);
  const terms = [...filterTerms, ...sortTerms];
  if (sortTerms.length === 0 || terms.length === 1) {
    return terms.every(term => hasSingleFieldIndex(term, indexConfig.fieldOverrides.filter(isForCollection)));
  }
  const servedTerms = indexConfig.indexes
    .filter(isForCollection)
    .flatMap(index => getServedTerms(index, filterTerms, sortTerms));
  return terms.every(term => servedTerms.includes(term));
}
