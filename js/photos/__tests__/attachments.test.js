import {screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {request} from 'react-native-permissions';
import {MAX_PHOTO_BYTES, MAX_PHOTO_COUNT} from '../../../functions/domain/limits';
import {readdir, setIsDiskFull} from '../../../test/nativeModules/fileSystem';
import {
  createPickerResponse,
  DEFAULT_IMAGE,
  launchCamera,
  TEMPORARY_IMAGE_DIRECTORY,
} from '../../../test/nativeModules/imagePicker';
import {setIsConnected} from '../../../test/nativeModules/netInfo';
import {changeAppState} from '../../../test/support/appState';
import {createScenario} from '../../../test/support/fixtures';
import {pressButton} from '../../../test/support/interactions';
import {denyCamera, pickImages, pickPhotos, takePhoto} from '../../../test/support/photos';
import {startCrownPrescription} from '../../../test/support/prescriptionForm';
import {createUnconnectedMediaStore} from '../../services/adapters/unconnectedMediaStore';
import {AppError} from '../../services/AppError';

let app;

beforeEach(async () => {
  setIsDiskFull(false);
  app = await startCrownPrescription(await createScenario());
  await pressButton('Next');
});

describe('the camera', () => {
  it('asks for the platform’s permission', async () => {
    await takePhoto();

    expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
  });

  it('saves nothing to the gallery', async () => {
    await takePhoto();

    expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining({saveToPhotos: false}));
  });

  it('is reported when the device has none', async () => {
    launchCamera.mockResolvedValueOnce({errorCode: 'camera_unavailable'});

    await pressButton('Camera');

    expect(await screen.findByText(/^This device has no camera/)).toBeOnTheScreen();
  });
});

describe('a denied camera', () => {
  beforeEach(async () => {
    denyCamera();
    await pressButton('Camera');
    await screen.findByText('Camera access is off');
  });

  it('links to Settings', async () => {
    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('still offers the gallery', async () => {
    await pickPhotos(1);

    expect(screen.getByText('1 of 20')).toBeOnTheScreen();
  });

  it('is offered again once Settings has granted it', async () => {
    await changeAppState('active');

    expect(await screen.findByRole('button', {name: 'Camera'})).toBeOnTheScreen();
  });
});

describe('an import', () => {
  it('leaves no temporary file', async () => {
    await pickImages([DEFAULT_IMAGE, 'plain text']);
    await screen.findByText('1 photo was not added');

    expect(await readdir(TEMPORARY_IMAGE_DIRECTORY)).toEqual([]);
  });

  it.each([
    ['an unreadable file', 'plain text', /^A file is damaged or is not a photo/],
    ['a file over 10 MB', {...DEFAULT_IMAGE, compressedByteCount: MAX_PHOTO_BYTES + 1}, /at most 10 MB/],
  ])('skips only %s, and says why', async (description, image, expectedMessage) => {
    await pickImages([DEFAULT_IMAGE, image, DEFAULT_IMAGE]);

    expect(await screen.findByText('2 of 20')).toBeOnTheScreen();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('skips only the 21st photo, and says why', async () => {
    setIsConnected(false);

    await pickImages(Array(MAX_PHOTO_COUNT + 1).fill(DEFAULT_IMAGE));

    expect(await screen.findByText('You can attach at most 20 photos.')).toBeOnTheScreen();
    expect(screen.getByText('20 of 20')).toBeOnTheScreen();
  });

  it('keeps the earlier photos when storage is full', async () => {
    await takePhoto();
    launchCamera.mockResolvedValueOnce(await createPickerResponse([DEFAULT_IMAGE]));
    setIsDiskFull(true);

    await pressButton('Camera');

    expect(await screen.findByText(/^This device is out of space/)).toBeOnTheScreen();
    expect(screen.getByText('1 of 20')).toBeOnTheScreen();
  });
});

describe('an attached photo', () => {
  it('is removed after a confirmation', async () => {
    await pickPhotos(2);

    await pressButton('Remove photo 1');
    await pressButton('Remove');

    expect(await screen.findByText('1 of 20')).toBeOnTheScreen();
  });

  it('waits while offline', async () => {
    setIsConnected(false);

    await takePhoto();

    expect(screen.getByLabelText('Photo 1 of 1, Waiting to upload')).toBeOnTheScreen();
  });

  it('is uploaded by a press after a refusal', async () => {
    jest.spyOn(app.services.mediaStore, 'upload').mockRejectedValueOnce(new AppError('media-refused', 'HTTP 403'));
    await takePhoto();

    await pressButton('Photo 1 of 1, Upload failed, Retry');

    expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  it('stays on the device when no storage is connected', async () => {
    Object.assign(app.services.mediaStore, createUnconnectedMediaStore());

    await takePhoto();

    expect(await screen.findByText(/^Photo storage is not connected/)).toBeOnTheScreen();
  });
});
