import {fireEventAsync, screen, waitFor, within} from '@testing-library/react-native';
import {Image, Modal} from 'react-native';
import {getPhotoPath} from '../../../functions/domain/photoPaths';
import {setIsConnected} from '../../../test/nativeModules/netInfo';
import {writeDocument} from '../../../test/support/adminDocuments';
import {createScenario, createSentCase} from '../../../test/support/fixtures';
import {pressButton} from '../../../test/support/interactions';
import {launchApp} from '../../../test/support/phoneApp';
import {AppError} from '../../services/AppError';

let labCase;
let getUrl;

beforeEach(async () => {
  const scenario = await createScenario();
  labCase = await createSentCase(scenario);
  const {services} = await launchApp({account: scenario.labOwner, path: `cases/${labCase.id}`});
  getUrl = jest.spyOn(services.mediaStore, 'getUrl').mockImplementation(async path => path.split('/').at(-1));
});

function writePhoto(index, uploadState) {
  const storagePath = getPhotoPath(labCase.id, index);
  const photo = {caseId: labCase.id, index, storagePath, width: 2048, height: 1536, uploadState, takenAt: new Date()};
  return writeDocument(`cases/${labCase.id}/photos/${index}`, photo);
}

function getImageUris(container) {
  return within(container)
    .UNSAFE_queryAllByType(Image)
    .map(image => image.props.source.uri);
}

describe('the lab’s photo grid', () => {
  it.each([
    ['pending', 'On its way'],
    ['failed', 'Did not arrive'],
  ])('shows a placeholder for a %s photo', async (uploadState, expectedText) => {
    await writePhoto(0, uploadState);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('loads the thumbnail when a pending photo arrives', async () => {
    await writePhoto(0, 'pending');
    await screen.findByText('On its way');

    await writePhoto(0, 'uploaded');

    await waitFor(() => expect(getImageUris(screen.root)).toEqual(['0.thumbnail.jpg']));
  });

  it('retries a URL that could not be resolved', async () => {
    getUrl.mockRejectedValueOnce(new AppError('media-not-found', 'HTTP 404'));
    await writePhoto(0, 'uploaded');

    await pressButton('Photo 1 of 1, Could not load, Retry');

    await waitFor(() => expect(getImageUris(screen.root)).toEqual(['0.thumbnail.jpg']));
  });

  it('reports an image that fails to load', async () => {
    await writePhoto(0, 'uploaded');

    await fireEventAsync(await waitFor(() => screen.UNSAFE_getByType(Image)), 'error');

    expect(await screen.findByText('Could not load')).toBeVisible();
  });

  it('attributes a missing image to being offline', async () => {
    getUrl.mockReturnValue(new Promise(() => {}));
    await writePhoto(0, 'uploaded');
    await screen.findByLabelText('Photo 1 of 1');

    setIsConnected(false);

    expect(await screen.findByLabelText('Photo 1 of 1, Not available offline')).toBeVisible();
  });
});

describe('the viewer', () => {
  beforeEach(async () => {
    await writePhoto(0, 'pending');
    await writePhoto(1, 'uploaded');
    await pressButton('Photo 2 of 2');
    await screen.findByText('2 of 2');
  });

  it('loads the full photo', async () => {
    await waitFor(() => expect(getImageUris(screen.UNSAFE_getByType(Modal))).toContain('1.jpg'));
  });

  it('moves to the previous photo', async () => {
    await pressButton('Previous photo');

    expect(await screen.findByText('1 of 2')).toBeVisible();
  });

  it('stays on its photo when the case changes to two columns', async () => {
    await pressButton('Previous photo');
    await screen.findByText('1 of 2');

    await fireEventAsync(screen.getByTestId('case-detail-pane'), 'layout', {nativeEvent: {layout: {width: 760}}});

    expect(screen.getByText('1 of 2')).toBeVisible();
  });

  it('closes on Android’s back button', async () => {
    await fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.queryByText('2 of 2')).not.toBeOnTheScreen();
  });
});
