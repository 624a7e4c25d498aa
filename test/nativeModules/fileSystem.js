// An in-memory react-native-fs.
const contentsByPath = new Map();

function normalizePath(path) {
  return path.replace('file://', '');
}

export const CachesDirectoryPath = '/caches';

export async function exists(path) {
  return contentsByPath.has(normalizePath(path));
}

export async function readFile(path) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: no such file, ${path}`);
  }
  return contentsByPath.get(normalizePath(path));
}

export async function writeFile(path, content) {
  contentsByPath.set(normalizePath(path), content);
}

export async function unlink(path) {
  await readFile(path);
  contentsByPath.delete(normalizePath(path));
}

export async function moveFile(sourcePath, destinationPath) {
  if (await exists(destinationPath)) {
    throw new Error(`EEXIST: file already exists, ${destinationPath}`);
  }
  await writeFile(destinationPath, await readFile(sourcePath));
  await unlink(sourcePath);
}
