import {MAX_PHOTO_BYTES} from '../../../functions/domain/limits';
import {readdir, readFile, setIsDiskFull} from '../../../test/nativeModules/fileSystem';
import {DEFAULT_IMAGE, TEMPORARY_IMAGE_DIRECTORY, writeImageFile} from '../../../test/nativeModules/imagePicker';
import {processPhoto} from '../processPhoto';

afterEach(() => setIsDiskFull(false));

describe('processPhoto', () => {
  it.each([
    [4032, 3024, 2048, 1536],
    [3024, 4032, 1536, 2048],
    [2048, 2048, 2048, 2048],
    [8, 6, 8, 6],
    [9000, 1, 2048, 1],
  ])('turns %i × %i into %i × %i', async (sourceWidth, sourceHeight, width, height) => {
    const sourceUri = await writeImageFile({width: sourceWidth, height: sourceHeight});

    expect(await processPhoto(sourceUri)).toMatchObject({width, height});
  });

  it('writes a thumbnail', async () => {
    const {thumbnailUri} = await processPhoto(await writeImageFile(DEFAULT_IMAGE));

    expect(JSON.parse(await readFile(thumbnailUri))).toEqual({width: 640, height: 480});
  });

  it('leaves no file behind when the result is too large', async () => {
    const sourceUri = await writeImageFile({...DEFAULT_IMAGE, compressedByteCount: MAX_PHOTO_BYTES + 1});
    const fileNames = await readdir(TEMPORARY_IMAGE_DIRECTORY);

    await expect(processPhoto(sourceUri)).rejects.toMatchObject({errorCode: 'photo-too-large:10'});

    expect(await readdir(TEMPORARY_IMAGE_DIRECTORY)).toEqual(fileNames);
  });

  it('reports full storage rather than an unreadable file', async () => {
    const sourceUri = await writeImageFile(DEFAULT_IMAGE);
    setIsDiskFull(true);

    await expect(processPhoto(sourceUri)).rejects.toMatchObject({errorCode: 'storage-full'});
  });
});
