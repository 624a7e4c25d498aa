import {createFakeMediaStore, SLOW_MODE_DELAY_MS} from '../../dev/fakeMediaStore';
import {createSignedOutClient} from '../support/clients';
import {TEST_PROJECT} from '../support/testProject';
import {describeMediaStore} from './mediaStoreContract';

const {host, emulators, projectId} = TEST_PROJECT;
const MEDIA_URL = `http://${host}:${emulators.functions.port}/${projectId}/us-central1/media`;
const PHOTO_PATH = 'cases/case-1/photo-1.jpg';
const TRANSIENT_FAILURE = {errorCode: 'media-failed', isTransient: true};

function createMediaStore(firebase, mode = 'normal') {
  return createFakeMediaStore({firebase, mediaUrl: MEDIA_URL, getMode: () => mode});
}

describeMediaStore(createMediaStore);

describe('transport', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(global, 'fetch').mockReturnValue(new Promise(() => {}));
  });

  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  it('rejects with a transient error in mode failing', async () => {
    const mediaStore = createMediaStore(createSignedOutClient(), 'failing');

    await expect(mediaStore.getUrl(PHOTO_PATH)).rejects.toMatchObject(TRANSIENT_FAILURE);
  });

  it('rejects with a transient error when the network fails', async () => {
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    const mediaStore = createMediaStore(createSignedOutClient());

    await expect(mediaStore.getUrl(PHOTO_PATH)).rejects.toMatchObject(TRANSIENT_FAILURE);
  });

  it("does not upload the body of Expo's 404 response for a missing file", async () => {
    fetch.mockResolvedValueOnce(new Response('File not found', {status: 404}));
    const mediaStore = createMediaStore(createSignedOutClient());

    await expect(mediaStore.upload('file:///missing.jpg', PHOTO_PATH)).rejects.toMatchObject({
      errorCode: 'media-not-found',
    });
  });

  it.each([
    {elapsedMs: SLOW_MODE_DELAY_MS - 1, requestCount: 0},
    {elapsedMs: SLOW_MODE_DELAY_MS, requestCount: 1},
  ])('has sent $requestCount requests after $elapsedMs ms in mode slow', async ({elapsedMs, requestCount}) => {
    createMediaStore(createSignedOutClient(), 'slow').getUrl(PHOTO_PATH);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(fetch).toHaveBeenCalledTimes(requestCount);
  });

  it('keeps two requests in flight for a grid of 20 thumbnails', async () => {
    const mediaStore = createMediaStore(createSignedOutClient());

    Array.from({length: 20}, () => mediaStore.getUrl(PHOTO_PATH));
    await jest.advanceTimersByTimeAsync(0);

    expect(fetch).toHaveBeenCalledTimes(2);
  });
});
