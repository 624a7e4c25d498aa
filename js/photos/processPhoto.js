import {MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS} from '../../functions/domain/limits';
import {deleteTemporaryImage, resizeImage} from '../../src/components/ImageResizer';
import {AppError} from '../services/AppError';

const PHOTO_OPTIONS = {maxEdgePixels: MAX_PHOTO_EDGE_PIXELS, quality: 0.9};
const THUMBNAIL_OPTIONS = {maxEdgePixels: 640, quality: 0.7};
const MAX_PHOTO_MEGABYTES = MAX_PHOTO_BYTES / 1024 ** 2;

/** Ignores a failed deletion, because the system purges its temporary directories. */
export function deleteTemporaryImages(uris) {
  return Promise.allSettled(uris.map(deleteTemporaryImage));
}

export function deleteProcessedPhoto({uri, thumbnailUri}) {
  return deleteTemporaryImages([uri, thumbnailUri]);
}

async function encodeImage(sourceUri, options) {
  try {
    return await resizeImage(sourceUri, options);
  } catch (cause) {
    throw cause instanceof AppError
      ? cause
      : new AppError('photo-unreadable', `sourceUri ${sourceUri} is not a decodable image`, {cause});
  }
}

/** Resolves to {uri, thumbnailUri, width, height}, whose temporary files the caller passes to deleteProcessedPhoto. */
export async function processPhoto(sourceUri) {
  const {uri, width, height, byteCount} = await encodeImage(sourceUri, PHOTO_OPTIONS);
  try {
    if (byteCount > MAX_PHOTO_BYTES) {
      throw new AppError(`photo-too-large:${MAX_PHOTO_MEGABYTES}`, `byteCount ${byteCount} exceeds ${MAX_PHOTO_BYTES}`);
    }
    const thumbnail = await encodeImage(uri, THUMBNAIL_OPTIONS);
    return {uri, thumbnailUri: thumbnail.uri, width, height};
  } catch (error) {
    await deleteTemporaryImages([uri]);
    throw error;
  }
}
