import {randomUUID} from 'node:crypto';
import {CachesDirectoryPath, writeFile} from './fileSystem';

export const TEMPORARY_IMAGE_DIRECTORY = `${CachesDirectoryPath}/images`;
export const DEFAULT_IMAGE = {width: 4032, height: 3024};

/** A test image is a JSON file of {width, height, compressedByteCount?}, padded to byteCount. Resolves to its URI. */
export async function writeImageFile(image, byteCount = 0) {
  const path = `${TEMPORARY_IMAGE_DIRECTORY}/${randomUUID()}.jpg`;
  await writeFile(path, JSON.stringify(image).padEnd(byteCount));
  return `file://${path}`;
}

export async function createPickerResponse(images) {
  return {assets: await Promise.all(images.map(async image => ({uri: await writeImageFile(image)})))};
}

export const launchCamera = jest.fn(() => createPickerResponse([DEFAULT_IMAGE]));
export const launchImageLibrary = jest.fn(async () => ({didCancel: true}));
