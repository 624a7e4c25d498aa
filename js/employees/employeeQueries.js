export function getEmployeesQuery(labId) {
  return {
    collectionPath: 'users',
    filters: [
      ['orgId', '==', labId],
      ['role', '==', 'employee'],
    ],
    isPersisted: true,
  };
}
