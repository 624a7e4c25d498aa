import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {check, PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {AppError} from '../../../js/services/AppError';

const CAMERA_PERMISSION = Platform.select({ios: PERMISSIONS.IOS.CAMERA, android: PERMISSIONS.ANDROID.CAMERA});

function parsePickerResponse({assets = [], errorCode, errorMessage}) {
  if (errorCode) {
    throw new AppError(
      errorCode === 'camera_unavailable' ? 'camera-unavailable' : 'picker-failed',
      `The image picker returned errorCode ${errorCode}: ${errorMessage}`,
    );
  }
  return assets.map(asset => asset.uri);
}

export async function hasCameraPermission() {
  return (await check(CAMERA_PERMISSION)) === RESULTS.GRANTED;
}

/** Resolves to the URIs of temporary files, which the caller deletes. A cancellation resolves to none. */
export async function openCamera() {
  // launchCamera requests no permission: without it, iOS shows a black viewfinder and Android fails.
  const permissionStatus = await request(CAMERA_PERMISSION);
  if (permissionStatus !== RESULTS.GRANTED) {
    throw new AppError(
      permissionStatus === RESULTS.UNAVAILABLE ? 'camera-unavailable' : 'camera-denied',
      `The status of ${CAMERA_PERMISSION} is ${permissionStatus}`,
    );
  }
  return parsePickerResponse(
    await launchCamera({mediaType: 'photo', saveToPhotos: false, presentationStyle: 'fullScreen'}),
  );
}

/** Resolves like openCamera. The files are copies, and the system picker needs no permission. */
export async function openGallery(selectionLimit) {
  return parsePickerResponse(await launchImageLibrary({mediaType: 'photo', selectionLimit}));
}
