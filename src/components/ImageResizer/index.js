import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import FileSystem from 'react-native-fs';
import {MAX_PHOTO_BYTES} from '../../../functions/domain/limits';
import {AppError} from '../../../js/services/AppError';
import {fitWithinEdge} from './fitWithinEdge';

// The picker on both platforms, and the encoder on Android, ignore write errors and return a truncated file.
async function assertFreeSpace() {
  const {freeSpace} = await FileSystem.getFSInfo();
  if (freeSpace < MAX_PHOTO_BYTES) {
    throw new AppError('storage-full', `freeSpace must be at least ${MAX_PHOTO_BYTES} bytes, and is ${freeSpace}`);
  }
}

/**
 * Writes the image at sourceUri to a temporary JPEG, and resolves to {uri, width, height, byteCount}. Decoding applies
 * the EXIF orientation, and only the pixels are encoded, so the result is upright and has no location.
 */
export async function resizeImage(sourceUri, {maxEdgePixels, quality}) {
  await assertFreeSpace();
  const context = ImageManipulator.manipulate(sourceUri);
  let sourceImage;
  let resizedImage;
  try {
    sourceImage = await context.renderAsync();
    resizedImage = await context.resize(fitWithinEdge(sourceImage, maxEdgePixels)).renderAsync();
    const {uri, width, height} = await resizedImage.saveAsync({format: SaveFormat.JPEG, compress: quality});
    const {size} = await FileSystem.stat(uri);
    return {uri, width, height, byteCount: size};
  } finally {
    // A 12-megapixel bitmap holds 48 MB of native memory until it is released.
    resizedImage?.release();
    sourceImage?.release();
    context.release();
  }
}

export function deleteTemporaryImage(uri) {
  return FileSystem.unlink(uri);
}
