import {CachesDirectoryPath, writeFile} from 'react-native-fs';

export const printAsync = jest.fn(async () => undefined);

// The file holds the source html, so that a test can read what was rendered.
export const printToFileAsync = jest.fn(async ({html}) => {
  const path = `${CachesDirectoryPath}/print-output.pdf`;
  await writeFile(path, html, 'utf8');
  return {uri: `file://${path}`, numberOfPages: 1};
});
