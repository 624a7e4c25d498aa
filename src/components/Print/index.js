import {printAsync, printToFileAsync} from 'expo-print';
import {moveFile} from 'react-native-fs';
import {shareCachedFile} from '../Share/cachedFiles';

export const CAN_SHARE_PDF = true;

const PAGE_SIZES_IN_POINTS = {a4: {width: 595, height: 842}, letter: {width: 612, height: 792}};
// Only iOS reads this option. Android and the web take their margins from the document's @page rule.
const MARGINS_IN_POINTS = {top: 36, right: 36, bottom: 36, left: 36};
// iOS rejects with this code when the dialog is cancelled. Android resolves when the dialog opens.
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

function getPrintOptions(html, paperSize) {
  return {html, ...PAGE_SIZES_IN_POINTS[paperSize], margins: MARGINS_IN_POINTS};
}

/** Opens the print dialog for paperSize 'a4' or 'letter'. Resolves when the dialog is cancelled too. */
export async function printHtml({html, paperSize}) {
  try {
    await printAsync(getPrintOptions(html, paperSize));
  } catch (error) {
    if (error.code !== CANCELLED_ERROR_CODE) {
      throw error;
    }
  }
}

export async function sharePdf({html, paperSize, fileName}) {
  // expo-print names the file with a UUID, and the share sheet shows the name on disk.
  const {uri} = await printToFileAsync(getPrintOptions(html, paperSize));
  await shareCachedFile({fileName, mimeType: 'application/pdf', createFile: path => moveFile(uri, path)});
}
