// An in-memory react-native-fs. A directory exists while it has a file.
const bytesByPath = new Map();
const disk = {isFull: false};

function normalizePath(path) {
  return path.replace('file://', '');
}

function readBytes(path) {
  const bytes = bytesByPath.get(normalizePath(path));
  if (!bytes) {
    throw new Error(`ENOENT: no such file, ${path}`);
  }
  return bytes;
}

// React Native's fetch reads file:// URIs from the device.
const networkFetch = global.fetch;
global.fetch = async (url, options) =>
  String(url).startsWith('file://') ? new Response(readBytes(url)) : networkFetch(url, options);

export const CachesDirectoryPath = '/caches';
export const DocumentDirectoryPath = '/documents';

/** Makes every write fail, until it is called with false. */
export function setIsDiskFull(isFull) {
  disk.isFull = isFull;
}

export async function getFSInfo() {
  return {freeSpace: disk.isFull ? 0 : 2 ** 34};
}

export async function mkdir() {}

export async function readdir(directory) {
  const prefix = `${normalizePath(directory)}/`;
  return [...bytesByPath.keys()].filter(path => path.startsWith(prefix)).map(path => path.slice(prefix.length));
}

export async function exists(path) {
  return bytesByPath.has(normalizePath(path)) || (await readdir(path)).length > 0;
}

export async function stat(path) {
  return {size: readBytes(path).length};
}

export async function readFile(path, encoding = 'utf8') {
  return readBytes(path).toString(encoding);
}

export async function writeFile(path, content, encoding = 'utf8') {
  if (disk.isFull) {
    throw new Error(`ENOSPC: no space left on device, ${path}`);
  }
  bytesByPath.set(normalizePath(path), Buffer.from(content, encoding));
}

export async function unlink(path) {
  readBytes(path);
  bytesByPath.delete(normalizePath(path));
}

export async function copyFile(sourcePath, destinationPath) {
  if (await exists(destinationPath)) {
    throw new Error(`EEXIST: file already exists, ${destinationPath}`);
  }
  await writeFile(destinationPath, readBytes(sourcePath));
}

export async function moveFile(sourcePath, destinationPath) {
  await copyFile(sourcePath, destinationPath);
  await unlink(sourcePath);
}

// The real module is CommonJS, so both named and default imports work.
export default {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  copyFile,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
};
