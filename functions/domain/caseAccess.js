/** Reports whether member ({userId, role, orgId}) may read labCase. firestore.rules states the same condition. */
export function canAccessCase(member, labCase) {
  if (member.role === 'dentist') {
    return labCase.practiceId === member.orgId;
  }
  const isSentToLab = labCase.status !== 'draft' && labCase.labId === member.orgId;
  return isSentToLab && (member.role === 'technician' || labCase.assigneeId === member.userId);
}
