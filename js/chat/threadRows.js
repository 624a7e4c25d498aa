import dayjs from 'dayjs';

function listServerEntries({messages, queuedMessages, statusEvents, hasEarlier}) {
  // The listener lists a message before the server confirms it.
  const queuedIds = new Set(queuedMessages.map(message => message.id));
  const confirmedMessages = messages.filter(message => !queuedIds.has(message.id)).reverse();
  const startTime = hasEarlier ? confirmedMessages[0]?.sentAt : 0;
  return [
    ...statusEvents
      .filter(statusEvent => statusEvent.at >= startTime)
      .map(statusEvent => ({id: statusEvent.id, time: statusEvent.at, statusEvent})),
    ...confirmedMessages.map(message => ({id: message.id, time: message.sentAt, message})),
  ].sort((first, second) => first.time - second.time);
}

/**
 * Merges messages (newest first), queuedMessages and statusEvents into rows, oldest first. A row is {id, time,
 * isFirstOfDay, isFirstOfSender} with a message or a statusEvent. While hasEarlier, status events that precede the
 * loaded messages are omitted.
 */
export function buildThreadRows(thread) {
  const serverEntries = listServerEntries(thread);
  const newestTime = serverEntries.at(-1)?.time ?? 0;
  // An unsent message stays last, whatever the device's clock says.
  const queuedEntries = thread.queuedMessages.map(message => ({
    id: message.id,
    time: Math.max(message.sentAt, newestTime),
    message,
  }));

  return [...serverEntries, ...queuedEntries].map((entry, index, entries) => {
    const previous = entries[index - 1];
    const isFirstOfDay = !previous || !dayjs(entry.time).isSame(previous.time, 'day');
    const isFirstOfSender = isFirstOfDay || entry.message?.senderId !== previous.message?.senderId;
    return {...entry, isFirstOfDay, isFirstOfSender};
  });
}
