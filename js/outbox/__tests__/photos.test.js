import FileSystem from 'react-native-fs';
import {getThumbnailPath} from '../../../functions/domain/photoPaths';
import {readCollection, readDocument, updateDocument} from '../../../test/support/adminDocuments';
import {createScenario} from '../../../test/support/fixtures';
import {createUnconnectedMediaStore} from '../../services/adapters/unconnectedMediaStore';
import {
  launchDevice,
  reconnectAndDrain,
  waitForReplay,
  waitForUploadError,
  waitUntilEmpty,
  waitForState,
} from './support/device';
import {buildDraft, readUploadStates} from './support/documents';
import {blockNextSend, blockUploads} from './support/faults';
import {createPickedPhoto, readMedia, readUri} from './support/media';

let scenario;
let device;
let draft;
let photo;

beforeEach(async () => {
  scenario = await createScenario();
  device = await launchDevice(scenario.dentist, {isOnline: false});
  draft = buildDraft(scenario);
  const pickedPhoto = await createPickedPhoto('shade tab');
  photo = await device.addPhoto(draft.id, pickedPhoto);
  await Promise.all([pickedPhoto.uri, pickedPhoto.thumbnailUri].map(FileSystem.unlink));
});

function sendWithPhoto() {
  return device.sendCase({...draft, draftPhotos: [photo]}, scenario.crown.unitPrice);
}

async function readDraftPhotos(caseId = draft.id) {
  return (await readDocument(`cases/${caseId}`)).draftPhotos;
}

async function expectFilesRemoved() {
  const notFound = {errorCode: 'media-not-found'};
  await expect(readMedia(device, photo.storagePath)).rejects.toMatchObject(notFound);
  await expect(readMedia(device, getThumbnailPath(photo.storagePath))).rejects.toMatchObject(notFound);
  expect(await device.localFiles.listFileNames()).toEqual([]);
}

it('serves a queued photo and its thumbnail from the device after a restart', async () => {
  await device.restart();

  const uris = await Promise.all([photo.storagePath, getThumbnailPath(photo.storagePath)].map(device.getLocalPhotoUri));

  expect(await Promise.all(uris.map(readUri))).toEqual(['shade tab', 'shade tab thumbnail']);
});

it('uploads the photo and its thumbnail', async () => {
  await reconnectAndDrain(device);

  expect(await readMedia(device, photo.storagePath)).toBe('shade tab');
  expect(await readMedia(device, getThumbnailPath(photo.storagePath))).toBe('shade tab thumbnail');
});

it('deletes the local files after the upload', async () => {
  await reconnectAndDrain(device);

  expect(await device.localFiles.listFileNames()).toEqual([]);
  expect(await device.getLocalPhotoUri(photo.storagePath)).toBeNull();
});

it('keeps a photo when the app is killed before the form saves it', async () => {
  await device.saveDraft(draft);
  await device.restart();

  await reconnectAndDrain(device);

  expect(await readDraftPhotos()).toEqual([{...photo, uploadState: 'uploaded'}]);
});

describe('uploadState', () => {
  it('stays uploaded when a form saves a stale one', async () => {
    await reconnectAndDrain(device);

    await device.saveDraft({...draft, draftPhotos: [photo]});
    await waitUntilEmpty(device);

    expect(await readDraftPhotos()).toMatchObject([{uploadState: 'uploaded'}]);
  });

  it('stays uploaded when a form sends a stale one', async () => {
    await reconnectAndDrain(device);

    await sendWithPhoto();
    await waitUntilEmpty(device);

    expect(await readUploadStates(draft.id)).toEqual(['uploaded']);
  });

  it('becomes uploaded when the upload finishes during the send', async () => {
    await sendWithPhoto();
    const send = blockNextSend();
    device.setIsOnline(true);
    await waitForState(device, ({queue}) => queue.entries.some(entry => entry.photo?.uploadState === 'uploaded'));

    send.release();
    await waitUntilEmpty(device);

    expect(await readUploadStates(draft.id)).toEqual(['uploaded']);
  });

  it('is pending in the sent case until a slow upload finishes', async () => {
    await sendWithPhoto();
    const uploads = blockUploads(device);

    device.setIsOnline(true);
    await waitForReplay(device);
    const statesDuringUpload = await readUploadStates(draft.id);
    uploads.release();
    await waitUntilEmpty(device);

    expect(statesDuringUpload).toEqual(['pending']);
    expect(await readUploadStates(draft.id)).toEqual(['uploaded']);
  });
});

describe('with a failing MediaStore', () => {
  beforeEach(async () => {
    device.services.modes.media = 'failing';
    await sendWithPhoto();
    device.setIsOnline(true);
    await waitForUploadError(device, photo.storagePath);
  });

  it('sends the case', async () => {
    await waitForReplay(device);

    expect(await readDocument(`cases/${draft.id}`)).toMatchObject({status: 'sent', photoCount: 1});
  });

  it('retries by itself until the upload succeeds', async () => {
    device.services.modes.media = 'normal';

    await waitUntilEmpty(device);

    expect(await readUploadStates(draft.id)).toEqual(['uploaded']);
  });
});

it('keeps the photo queued with the release MediaStore', async () => {
  Object.assign(device.services.mediaStore, createUnconnectedMediaStore());
  await sendWithPhoto();

  device.setIsOnline(true);
  await waitForUploadError(device, photo.storagePath);
  await waitForReplay(device);

  expect(await readUploadStates(draft.id)).toEqual(['pending']);
  expect(await readUri(await device.getLocalPhotoUri(photo.storagePath))).toBe('shade tab');
});

it.each([
  ['a manual retry', () => device.retryUpload(photo.storagePath)],
  ['a restart', () => device.restart()],
])('completes a photo whose uploadState the rules refused, on %s', async (description, retryPhoto) => {
  const uploads = blockUploads(device);
  await sendWithPhoto();
  device.setIsOnline(true);
  await waitForReplay(device);
  await updateDocument(`cases/${draft.id}`, {dentistId: 'another-dentist'});
  uploads.release();
  await waitForState(device, ({queue}) => queue.entries.some(entry => entry.refusal));
  await updateDocument(`cases/${draft.id}`, {dentistId: scenario.dentist.userId});

  await retryPhoto();
  await waitUntilEmpty(device);

  expect(await readUploadStates(draft.id)).toEqual(['uploaded']);
});

describe('removal', () => {
  it('deletes an uploaded photo from the draft and the MediaStore', async () => {
    await reconnectAndDrain(device);

    await device.removePhoto(photo);
    await waitUntilEmpty(device);

    expect(await readDraftPhotos()).toEqual([]);
    await expectFilesRemoved();
  });

  it('deletes a photo whose upload is in progress', async () => {
    const uploads = blockUploads(device);
    device.setIsOnline(true);
    await uploads.reached;

    await device.removePhoto(photo);
    uploads.release();
    await waitUntilEmpty(device);

    expect(await readDraftPhotos()).toEqual([]);
    await expectFilesRemoved();
  });

  it('deletes the photos of a deleted draft', async () => {
    await reconnectAndDrain(device);

    await device.deleteDraft(draft);
    // The MediaStore answers only for a case that exists.
    await device.saveDraft(draft);
    await waitUntilEmpty(device);

    await expectFilesRemoved();
  });
});

describe('copyPhotos', () => {
  let remakeId;

  beforeEach(async () => {
    remakeId = buildDraft(scenario).id;
    await sendWithPhoto();
  });

  async function copyMissingPhoto() {
    await reconnectAndDrain(device);
    await device.services.mediaStore.remove(photo.storagePath);
    const [copy] = await device.copyPhotos([photo], remakeId);
    await waitForUploadError(device, copy.storagePath);
    await waitForState(device, ({confirmedEntries}) => confirmedEntries.at(-1).photo.uploadState === 'failed');
    return copy;
  }

  it('copies the photo documents of a sent case', async () => {
    await reconnectAndDrain(device);

    const [copy] = await device.copyPhotos(await readCollection(`cases/${draft.id}/photos`), remakeId);
    await waitUntilEmpty(device);

    expect(await readDraftPhotos(remakeId)).toEqual([{...copy, takenAt: photo.takenAt, uploadState: 'uploaded'}]);
    expect(await readMedia(device, copy.storagePath)).toBe('shade tab');
  });

  it('copies a photo that is not uploaded yet', async () => {
    const [copy] = await device.copyPhotos([photo], remakeId);

    await reconnectAndDrain(device);

    expect(await readMedia(device, copy.storagePath)).toBe('shade tab');
  });

  it('marks a copy as failed when its original is missing', async () => {
    await copyMissingPhoto();

    expect(await readDraftPhotos(remakeId)).toMatchObject([{uploadState: 'failed'}]);
  });

  it('completes a failed copy on a manual retry', async () => {
    const copy = await copyMissingPhoto();
    await device.services.mediaStore.upload((await createPickedPhoto()).uri, photo.storagePath);

    device.retryUpload(copy.storagePath);
    await waitUntilEmpty(device);

    expect(await readDraftPhotos(remakeId)).toMatchObject([{uploadState: 'uploaded'}]);
  });
});
