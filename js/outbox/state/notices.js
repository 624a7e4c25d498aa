// A notice marks a draft as 'refused' or 'recovered' until it is sent or deleted.

export function removeNotice(queue, caseId) {
  return {...queue, notices: queue.notices.filter(notice => notice.documentId !== caseId)};
}

export function setNotice(queue, caseId, notice) {
  return {...queue, notices: [...removeNotice(queue, caseId).notices, {...notice, documentId: caseId}]};
}
