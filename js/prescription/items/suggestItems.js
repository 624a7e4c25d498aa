import {groupServiceItems} from '../../catalogue/groupServiceItems';

const MAX_SUGGESTION_COUNT = 4;

const FITTING_TYPES_BY_GROUP_KIND = {
  single: ['crown', 'veneer', 'inlay_onlay', 'implant_crown'],
  bridge: ['bridge'],
  arch: ['denture', 'other'],
};

function isFittingType(restorationType, groupKind) {
  return FITTING_TYPES_BY_GROUP_KIND[groupKind].includes(restorationType);
}

/** Groups serviceItems by restoration type, with the types that fit groupKind first. */
export function groupItemsByFit(serviceItems, groupKind) {
  const groups = groupServiceItems(serviceItems);
  const fittingGroups = groups.filter(group => isFittingType(group.name, groupKind));
  return [...fittingGroups, ...groups.filter(group => !fittingGroups.includes(group))];
}

/**
 * Returns the few items to show as tiles for line: those of a fitting type, the most frequent in orderedItemNames
 * first. The line's own item is always among them.
 */
export function suggestItems(serviceItems, {groupKind, serviceItemId}, orderedItemNames) {
  const countOrders = ({name}) => orderedItemNames.filter(itemName => itemName === name).length;
  const sortedItems = groupItemsByFit(serviceItems, groupKind).flatMap(group => group.serviceItems);
  const fittingItems = sortedItems.filter(item => isFittingType(item.restorationType, groupKind));
  const isFiltered = fittingItems.length > 0 && serviceItems.length > MAX_SUGGESTION_COUNT;
  const candidates = isFiltered
    ? fittingItems.sort((first, second) => countOrders(second) - countOrders(first))
    : sortedItems;

  const suggestions = candidates.slice(0, MAX_SUGGESTION_COUNT);
  const selectedItem = serviceItems.find(item => item.id === serviceItemId);
  return !selectedItem || suggestions.includes(selectedItem)
    ? suggestions
    : [selectedItem, ...suggestions].slice(0, MAX_SUGGESTION_COUNT);
}
