import {printAsync} from 'expo-print';
import {CachesDirectoryPath, readFile} from 'react-native-fs';
import {printHtml, sharePdf} from '..';
import Share, {dismissNextShareSheet} from '../../../../test/nativeModules/share';

const PRINT_JOB = {html: '<h1>Case 1042</h1>', paperSize: 'a4', fileName: 'case-1042.pdf'};
const PDF_PATH = `${CachesDirectoryPath}/case-1042.pdf`;

function rejectNextPrint(code) {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(code), {code}));
}

describe('printHtml', () => {
  it.each([
    ['a4', 595, 842],
    ['letter', 612, 792],
  ])('prints %s at %i by %i points', async (paperSize, width, height) => {
    await printHtml({html: PRINT_JOB.html, paperSize});

    expect(printAsync).toHaveBeenLastCalledWith(expect.objectContaining({html: PRINT_JOB.html, width, height}));
  });

  it('resolves when the user cancels the dialog', async () => {
    rejectNextPrint('ERR_PRINT_INCOMPLETE');

    await expect(printHtml(PRINT_JOB)).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    rejectNextPrint('ERR_PRINTING_JOB_FAILED');

    await expect(printHtml(PRINT_JOB)).rejects.toMatchObject({code: 'ERR_PRINTING_JOB_FAILED'});
  });
});

describe('sharePdf', () => {
  it('shares the PDF under fileName', async () => {
    await sharePdf(PRINT_JOB);

    expect(Share.open).toHaveBeenLastCalledWith(
      expect.objectContaining({url: `file://${PDF_PATH}`, type: 'application/pdf'}),
    );
  });

  it('replaces an earlier PDF with the same fileName', async () => {
    await sharePdf(PRINT_JOB);

    await sharePdf({...PRINT_JOB, html: '<h1>Amended</h1>'});

    await expect(readFile(PDF_PATH)).resolves.toBe('<h1>Amended</h1>');
  });

  it('resolves when the user closes the sheet', async () => {
    dismissNextShareSheet();

    await expect(sharePdf(PRINT_JOB)).resolves.toBeUndefined();
  });
});
