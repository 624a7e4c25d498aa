import {RESTORATION_TYPES} from '../../functions/domain/serviceItem';
import {compareText} from '../utilities/compareText';

function getGroupName(serviceItem) {
  return serviceItem.active ? serviceItem.restorationType : 'inactive';
}

/** Returns the non-empty groups [{name, serviceItems}]: one per restoration type, and then the inactive items. */
export function groupServiceItems(serviceItems) {
  const sortedItems = [...serviceItems].sort((first, second) => compareText(first.name, second.name));
  return [...RESTORATION_TYPES, 'inactive']
    .map(name => ({name, serviceItems: sortedItems.filter(serviceItem => getGroupName(serviceItem) === name)}))
    .filter(group => group.serviceItems.length > 0);
}
