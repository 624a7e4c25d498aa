export function getServiceItemsQuery(labId) {
  return {collectionPath: 'serviceItems', filters: [['labId', '==', labId]], isPersisted: true};
}

export function getActiveServiceItemsQuery(labId) {
  return {
    collectionPath: 'serviceItems',
    filters: [
      ['labId', '==', labId],
      ['active', '==', true],
    ],
    isPersisted: true,
  };
}
