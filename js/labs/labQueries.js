export function getLabLinksQuery(practiceId) {
  return {collectionPath: 'labLinks', filters: [['practiceId', '==', practiceId]], isPersisted: true};
}
