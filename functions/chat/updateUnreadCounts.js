import {onDocumentCreated} from 'firebase-functions/firestore';
import {getOtherSide} from '../domain/roles.js';
import {recomputeUnreadCount} from './unreadMessages.js';

export const updateUnreadCounts = onDocumentCreated(
  {document: 'cases/{caseId}/messages/{messageId}', retry: true},
  ({params, data}) => recomputeUnreadCount(params.caseId, getOtherSide(data.get('senderSide'))),
);
