import {CachesDirectoryPath, readFile} from 'react-native-fs';
import {shareFile, shareText} from '..';
import Share, {dismissNextShareSheet} from '../../../../test/nativeModules/share';

const FILE = {fileName: 'Recettes août #2.csv', mimeType: 'text/csv', content: '\uFEFFCabinet,Total\r\nChloé,99'};

describe('shareText', () => {
  it('passes text to the share sheet', async () => {
    await shareText('Code ABCD2345');

    expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({message: 'Code ABCD2345'}));
  });

  it('resolves to shared when the user selects a target', async () => {
    await expect(shareText('Code')).resolves.toBe('shared');
  });

  it('resolves to dismissed when the user closes the sheet', async () => {
    dismissNextShareSheet();

    await expect(shareText('Code')).resolves.toBe('dismissed');
  });
});

describe('shareFile', () => {
  it('writes content with its byte order mark to the cache directory', async () => {
    await shareFile(FILE);

    await expect(readFile(`${CachesDirectoryPath}/${FILE.fileName}`)).resolves.toBe(FILE.content);
  });

  it('shares a percent-encoded file URL with mimeType', async () => {
    const url = `file://${CachesDirectoryPath}/Recettes%20ao%C3%BBt%20%232.csv`;

    await shareFile(FILE);

    expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({url, type: 'text/csv'}));
  });

  it('resolves when the user closes the sheet', async () => {
    dismissNextShareSheet();

    await expect(shareFile(FILE)).resolves.toBeUndefined();
  });

  it('rejects when the share sheet fails', async () => {
    Share.open.mockRejectedValueOnce(new Error('No activity'));

    await expect(shareFile(FILE)).rejects.toThrow('No activity');
  });
});
