import {randomUUID} from 'node:crypto';
import {writeDocument} from './adminDocuments';

export function buildStoredNotification(overrides) {
  return {
    type: 'accepted',
    caseId: randomUUID(),
    caseNumber: 1042,
    patientName: 'Maria Santos',
    actorName: 'Kenji Mori',
    organizationName: 'Northlight Lab',
    parameters: {},
    createdAt: new Date(),
    readAt: null,
    ...overrides,
  };
}

export function createNotification({userId}, overrides) {
  return writeDocument(`users/${userId}/notifications/${randomUUID()}`, buildStoredNotification(overrides));
}

export function createNotifications(account, notificationCount) {
  return Promise.all(Array.from({length: notificationCount}, () => createNotification(account)));
}
