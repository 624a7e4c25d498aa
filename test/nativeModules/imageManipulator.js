import {readFile} from './fileSystem';
import {writeImageFile} from './imagePicker';

export const SaveFormat = {JPEG: 'jpeg'};

async function renderImage(sourceUri, targetSize) {
  const sourceImage = JSON.parse(await readFile(sourceUri));
  if (!sourceImage.width) {
    throw new Error(`Could not load the image: ${sourceUri}`);
  }
  const {width, height} = targetSize ?? sourceImage;
  return {
    width,
    height,
    saveAsync: async () => ({
      width,
      height,
      uri: await writeImageFile({width, height}, sourceImage.compressedByteCount),
    }),
    release() {},
  };
}

function createContext(sourceUri, targetSize) {
  return {
    resize: size => createContext(sourceUri, size),
    renderAsync: () => renderImage(sourceUri, targetSize),
    release() {},
  };
}

export const ImageManipulator = {manipulate: createContext};
