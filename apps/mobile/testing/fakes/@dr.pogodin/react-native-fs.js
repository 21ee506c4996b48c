// An in-memory disk with the stricter platform's failures: iOS refuses to move
// or copy onto an existing file, and Android cannot read from an empty one.
import {deviceState} from '../../deviceState';
import {server} from '../../server';

// `container` is the app's folder, which iOS renames on every update.
export const disk = deviceState('fileSystem', {
  container: '/containers/first',
  files: new Map(),
  folders: new Set(),
  outOfBackup: new Set(),
  full: false,
  cutDownloads: false,
  portalPage: null,
});

export let DocumentDirectoryPath = `${disk.container}/Documents`;
export let CachesDirectoryPath = `${disk.container}/Caches`;

const fail = (code, path) => {
  throw Object.assign(new Error(`${code}: ${path}`), {code});
};

// Like the library, this drops file:// but decodes nothing.
const locate = (address) => {
  const path = address.replace('file://', '');
  return path.startsWith(disk.container)
    ? path.slice(disk.container.length)
    : fail('EPERM', path);
};
const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));
const isFolder = (path) =>
  ['/Documents', '/Caches'].includes(path) || disk.folders.has(path);
const bytesAt = (address) =>
  disk.files.get(locate(address)) ?? fail('ENOENT', address);

const store = (address, bytes) => {
  const path = locate(address);
  if (!isFolder(parentOf(path))) {
    fail('ENOENT', address);
  }
  if (disk.full) {
    fail('ENOSPC', address);
  }
  disk.files.set(path, bytes);
};

const makeFolders = (path) => {
  if (path && !isFolder(path)) {
    disk.folders.add(path);
    makeFolders(parentOf(path));
  }
};

export const exists = async (address) =>
  disk.files.has(locate(address)) || isFolder(locate(address));

export const mkdir = async (address, options) => {
  makeFolders(locate(address));
  if (options?.NSURLIsExcludedFromBackupKey) {
    disk.outOfBackup.add(locate(address));
  }
};

export const readdir = async (address) =>
  isFolder(locate(address))
    ? [...disk.files.keys(), ...disk.folders]
        .filter((path) => parentOf(path) === locate(address))
        .map((path) => path.split('/').pop())
    : fail('ENOENT', address);

export const unlink = async (address) => {
  if (!(await exists(address))) {
    fail('ENOENT', address);
  }
  for (const collection of [disk.files, disk.folders]) {
    [...collection.keys()]
      .filter((path) => `${path}/`.startsWith(`${locate(address)}/`))
      .forEach((path) => collection.delete(path));
  }
};

export const copyFile = async (from, into) =>
  (await exists(into)) ? fail('EEXIST', into) : store(into, bytesAt(from));

export const moveFile = async (from, into) => {
  await copyFile(from, into);
  await unlink(from);
};

export const stat = async (address) => ({size: bytesAt(address).length});

export const read = async (address, length, position, encoding) => {
  const bytes = bytesAt(address).subarray(position, position + length);
  return bytes.length
    ? bytes.toString(encoding === 'ascii' ? 'latin1' : encoding)
    : fail('EUNSPECIFIED', address);
};

export const readFile = async (address, encoding) =>
  bytesAt(address).toString(encoding);

export const writeFile = async (address, text, encoding) =>
  store(address, Buffer.from(text, encoding));

// Answers from the scripted server. A refusal resolves too, with its body.
const download = async ({fromUrl, toFile, headers}) => {
  if (disk.portalPage) {
    store(toFile, Buffer.from(disk.portalPage));
    return {statusCode: 200, headers: {'Content-Type': 'text/html'}};
  }
  const response = await server
    .adapter({
      method: 'get',
      url: fromUrl.replace(/^\w+:\/\/[^/]+/, ''),
      headers,
    })
    .catch((error) => error.response ?? fail('EUNSPECIFIED', fromUrl));
  const result = {statusCode: response.status, headers: {'X-Server-Time': '1'}};
  if (response.status !== 200) {
    return {...result, body: JSON.stringify(response.data)};
  }
  store(
    toFile,
    Buffer.from(response.data).subarray(0, disk.cutDownloads ? 1 : undefined),
  );
  return disk.cutDownloads ? fail('EUNSPECIFIED', fromUrl) : result;
};

export const downloadFile = (options) => ({
  jobId: 1,
  promise: download(options),
});

export const updateApp = () => {
  disk.container += '-updated';
  DocumentDirectoryPath = `${disk.container}/Documents`;
  CachesDirectoryPath = `${disk.container}/Caches`;
};

// For the pickers' fakes: leaves a file in the cache and returns its address.
export const leaveInCache = (name, content) => {
  const path = `/Caches/${name}`;
  makeFolders(parentOf(path));
  disk.files.set(path, Buffer.from(content));
  return encodeURI(`file://${disk.container}${path}`);
};

export const contentOf = (uri) => bytesAt(decodeURIComponent(uri));
