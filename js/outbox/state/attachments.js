// An attachment is {fileId, caseId, width, height}: a photo in a chat's composer. Sending turns it into an upload.

export function getAttachments({attachments}, caseId) {
  return attachments.filter(attachment => attachment.caseId === caseId);
}

export function appendAttachment(queue, attachment) {
  return {...queue, attachments: [...queue.attachments, attachment]};
}

export function removeAttachment(queue, {fileId}) {
  return {...queue, attachments: queue.attachments.filter(attachment => attachment.fileId !== fileId)};
}
