import {screen, waitFor} from '@testing-library/react-native';
import {request, RESULTS} from 'react-native-permissions';
import {createPickerResponse, DEFAULT_IMAGE, launchImageLibrary} from '../nativeModules/imagePicker';
import {pressButton} from './interactions';

/** Makes the user refuse the next request for the camera permission. */
export function denyCamera() {
  request.mockResolvedValueOnce(RESULTS.BLOCKED);
}

/** Presses Gallery and selects images, each {width, height, compressedByteCount?}. Any other value is unreadable. */
export function pickImages(images, view) {
  launchImageLibrary.mockImplementationOnce(() => createPickerResponse(images));
  return pressButton('Gallery', view);
}

async function attachPhotos(photoCount, view, openPicker) {
  const countAttached = () => view.queryAllByLabelText(/^Remove photo \d+$/).length;
  const expectedCount = countAttached() + photoCount;
  await openPicker();
  await waitFor(() => expect(countAttached()).toBe(expectedCount));
  await waitFor(() => expect(view.queryAllByLabelText(/^Preparing photo/).length).toBe(0));
}

/** Presses Camera, and waits until the photo is attached. */
export function takePhoto(view = screen) {
  return attachPhotos(1, view, () => pressButton('Camera', view));
}

/** Presses Gallery, and waits until photoCount more photos are attached. */
export function pickPhotos(photoCount, view = screen) {
  return attachPhotos(photoCount, view, () => pickImages(Array(photoCount).fill(DEFAULT_IMAGE), view));
}
