import {randomUUID} from 'node:crypto';
import FileSystem from 'react-native-fs';
import {readCollection} from '../../../../test/support/adminDocuments';
import {getDateInDays} from '../../../../test/support/fixtures';
import {createEmptyDraft} from '../../drafts';

/** Builds a sendable draft for a crown on 36. */
export function buildDraft({labOwner, patient, crown}, overrides) {
  const line = {id: 'line-1', groupKind: 'single', teeth: [36], ponticTeeth: [], serviceItemId: crown.id, shade: 'A2'};
  return {
    ...createEmptyDraft(randomUUID()),
    labId: labOwner.orgId,
    labName: labOwner.organizationName,
    patientId: patient.id,
    patientName: patient.fullName,
    dueDate: getDateInDays(10),
    draftLines: [line],
    ...overrides,
  };
}

/** Writes the temporary files of a picked photo, with the text content in place of image data. */
export async function createPickedPhoto(content = 'photo') {
  const uri = `file://${FileSystem.CachesDirectoryPath}/${randomUUID()}.jpg`;
  const thumbnailUri = `${uri}.thumbnail`;
  await FileSystem.writeFile(uri, content);
  await FileSystem.writeFile(thumbnailUri, `${content} thumbnail`);
  return {uri, thumbnailUri, width: 1600, height: 1200};
}

export async function readUri(uri) {
  return (await fetch(uri)).text();
}

export async function readMedia({services}, path) {
  return readUri(await services.mediaStore.getUrl(path));
}

export function readPracticeCases({dentist}) {
  return readCollection('cases', ['practiceId', '==', dentist.orgId]);
}

export async function readUploadStates(caseId) {
  return (await readCollection(`cases/${caseId}/photos`)).map(photo => photo.uploadState);
}

/** Reads the messages of caseId in the order that the server received them. */
export async function readMessages(caseId) {
  return (await readCollection(`cases/${caseId}/messages`)).sort((first, second) => first.sentAt - second.sentAt);
}
