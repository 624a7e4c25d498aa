import FileSystem from 'react-native-fs';

/** Durable private files, addressed by name because iOS moves the app's directory at each update. */
export function createLocalFiles(directoryName) {
  const directory = `${FileSystem.DocumentDirectoryPath}/${directoryName}`;
  const getPath = fileName => `${directory}/${fileName}`;
  // Patients' photos stay out of iCloud backups.
  const createDirectory = () => FileSystem.mkdir(directory, {NSURLIsExcludedFromBackupKey: true});

  return {
    async copyFile(sourceUri, fileName) {
      await createDirectory();
      await FileSystem.copyFile(decodeURI(sourceUri), getPath(fileName));
    },

    async downloadFile(url, fileName) {
      await createDirectory();
      // The native downloader supports only HTTP.
      if (url.startsWith('data:')) {
        await FileSystem.writeFile(getPath(fileName), url.split(',')[1], 'base64');
        return;
      }
      const {statusCode} = await FileSystem.downloadFile({fromUrl: url, toFile: getPath(fileName)}).promise;
      if (statusCode !== 200) {
        throw new Error(`The download of fileName ${fileName} returned HTTP ${statusCode}`);
      }
    },

    getFileUri: async fileName => `file://${getPath(fileName)}`,
    deleteFile: fileName => FileSystem.unlink(getPath(fileName)),
    listFileNames: async () => ((await FileSystem.exists(directory)) ? FileSystem.readdir(directory) : []),
  };
}
