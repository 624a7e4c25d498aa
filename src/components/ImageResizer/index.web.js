import {fitWithinEdge} from './fitWithinEdge';

/**
 * Resolves like the phone's resizeImage. expo-image-manipulator's web build is not used: it resamples in JavaScript on
 * the main thread, and retains a full-size PNG of every image.
 */
export async function resizeImage(sourceUri, {maxEdgePixels, quality}) {
  const response = await fetch(sourceUri);
  const sourceImage = await createImageBitmap(await response.blob());
  const {width, height} = fitWithinEdge(sourceImage, maxEdgePixels);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no alpha channel, and would encode transparent pixels as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(sourceImage, 0, 0, width, height);
  sourceImage.close();
  const blob = await canvas.convertToBlob({type: 'image/jpeg', quality});
  return {uri: URL.createObjectURL(blob), width, height, byteCount: blob.size};
}

export async function deleteTemporaryImage(uri) {
  URL.revokeObjectURL(uri);
}
