import {getSide} from '../../functions/domain/roles';

/** The rules compare senderName with the current displayName, so the sender's fields are not queued. */
export function buildMessageFields(user, message, sentAt) {
  return {
    ...message,
    senderId: user.id,
    senderName: user.displayName,
    senderSide: getSide(user.role),
    sentAt,
    readAt: null,
  };
}
