/** Builds a notification document. actor is {displayName, organization}, and createdAt is a Date. */
export function buildNotification({type, labCase, actor, parameters = {}, createdAt}) {
  return {
    type,
    caseId: labCase.id,
    caseNumber: labCase.caseNumber,
    patientName: labCase.patientName,
    actorName: actor.displayName,
    organizationName: actor.organization.name,
    parameters,
    createdAt,
    readAt: null,
  };
}
