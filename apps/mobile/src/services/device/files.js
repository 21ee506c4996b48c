// Files private to the app. Callers keep relative names such as
// `documents/ID.pdf`, because iOS moves the app's folder on every update.
import * as fs from '@dr.pogodin/react-native-fs';
import {
  ALARMS_FOLDER,
  checkDownload,
  refuseNetwork,
  refuseStorage,
} from './fileRules';

const NETWORK_TIMEOUT_MS = 30_000;
const CAMERA_LEFTOVER = 'rn_image_picker_lib_temp_';

const root = () => `${fs.DocumentDirectoryPath}/private`;
const pathOf = (name) => `${root()}/${name}`;
// Android's share sheet can reach only the cache folder.
const sharedFolder = () => `${fs.CachesDirectoryPath}/shared`;
const toUri = (path) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;
const toPath = (uri) => decodeURIComponent(uri.replace('file://', ''));

const removePath = async (path) => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};

const makeFolderFor = async (path) => {
  await fs.mkdir(path.slice(0, path.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
  return path;
};

// iOS refuses to move or copy onto a file that exists.
const clearWayTo = async (path) => {
  await removePath(path);
  return makeFolderFor(path);
};

const listFolder = async (path) =>
  (await fs.exists(path)) ? fs.readdir(path) : [];

export const hasFile = (name) => fs.exists(pathOf(name));

export const removeFile = (name) => removePath(pathOf(name));

export const fileUri = async (name) => toUri(pathOf(name));

export const fileForUpload = async (name, type) => ({
  uri: await fileUri(name),
  name: name.split('/').pop(),
  type,
});

// Takes over a picker's temporary file, which the system may delete at any time.
export const keepFile = (picked, name) =>
  clearWayTo(pathOf(name))
    .then((path) => fs.moveFile(toPath(picked.uri), path))
    .catch(refuseStorage);

export const discardPicked = (picked) => removePath(toPath(picked.uri));

// Pickers report the name and size of the original, so the copy is measured.
export const inspectPicked = async (picked, byteCount = 16) => {
  const path = toPath(picked.uri);
  const sizeBytes = Number((await fs.stat(path)).size);
  const length = Math.min(byteCount, sizeBytes);
  const head = length ? await fs.read(path, length, 0, 'ascii') : '';
  return {
    sizeBytes,
    leadingBytes: Uint8Array.from(head, (byte) => byte.charCodeAt(0)),
  };
};

export const readPickedText = (picked) =>
  fs.readFile(toPath(picked.uri), 'utf8');

export const writeText = async (name, text) =>
  fs.writeFile(await makeFolderFor(pathOf(name)), text, 'utf8');

// The file gets its name only once it is whole.
export const downloadFile = async (name, {url, headers}) => {
  const partial = await clearWayTo(`${pathOf(name)}.part`);
  try {
    const response = await fs
      .downloadFile({
        fromUrl: url,
        toFile: partial,
        headers,
        cacheable: false,
        connectionTimeout: NETWORK_TIMEOUT_MS,
        readTimeout: NETWORK_TIMEOUT_MS,
      })
      .promise.catch(refuseNetwork);
    checkDownload({
      ok: response.statusCode === 200,
      headerNames: Object.keys(response.headers ?? {}),
      refusal: response.body,
    });
    await keepFile({uri: toUri(partial)}, name);
  } finally {
    await removePath(partial);
  }
};

// A copy under a name fit for the recipient; it replaces the last one shared.
export const exportFile = async (name, shownName) => {
  await removePath(sharedFolder());
  const path = await makeFolderFor(`${sharedFolder()}/${shownName}`);
  await fs.copyFile(pathOf(name), path).catch(refuseStorage);
  return toUri(path);
};

export const wipeAccountFiles = async () => {
  const kept = await listFolder(root());
  const cached = await listFolder(fs.CachesDirectoryPath);
  await Promise.all([
    ...kept.filter((name) => name !== ALARMS_FOLDER).map(removeFile),
    ...cached
      .filter((name) => name.startsWith(CAMERA_LEFTOVER))
      .map((name) => removePath(`${fs.CachesDirectoryPath}/${name}`)),
    removePath(sharedFolder()),
  ]);
};
