import {
  ALARMS_FOLDER,
  checkDownload,
  refuseNetwork,
  refuseStorage,
} from './fileRules';

const objectUrls = new Map();

const openStore = () => caches.open('private-files');
const keyOf = (name) => `/${name}`;

const allNames = async () =>
  (await (await openStore()).keys()).map(({url}) =>
    decodeURIComponent(new URL(url).pathname.slice(1)),
  );

const find = async (name) => (await openStore()).match(keyOf(name));

const readBlob = async (name) => (await find(name)).blob();

const forgetUri = (name) => {
  URL.revokeObjectURL(objectUrls.get(name));
  objectUrls.delete(name);
};

const save = async (name, content) => {
  await (await openStore()).put(keyOf(name), new Response(content));
  forgetUri(name);
};

const removeWhere = async (matches) => {
  const store = await openStore();
  for (const name of (await allNames()).filter(matches)) {
    await store.delete(keyOf(name));
    forgetUri(name);
  }
};

const pickedBlob = async (picked) => (await fetch(picked.uri)).blob();

export const hasFile = async (name) => Boolean(await find(name));

export const removeFile = (name) =>
  removeWhere((other) => other === name || other.startsWith(`${name}/`));

export const fileUri = async (name) => {
  if (!objectUrls.has(name)) {
    objectUrls.set(name, URL.createObjectURL(await readBlob(name)));
  }
  return objectUrls.get(name);
};

export const fileForUpload = async (name, type) =>
  new File([await readBlob(name)], name.split('/').pop(), {type});

export const discardPicked = async (picked) => URL.revokeObjectURL(picked.uri);

export const keepFile = async (picked, name) => {
  await save(name, await pickedBlob(picked)).catch(refuseStorage);
  await discardPicked(picked);
};

export const inspectPicked = async (picked, byteCount = 16) => {
  const blob = await pickedBlob(picked);
  return {
    sizeBytes: blob.size,
    leadingBytes: new Uint8Array(await blob.slice(0, byteCount).arrayBuffer()),
  };
};

export const readPickedText = async (picked) =>
  (await pickedBlob(picked)).text();

export const writeText = save;

export const downloadFile = async (name, {url, headers}) => {
  const response = await fetch(url, {headers, cache: 'no-store'}).catch(
    refuseNetwork,
  );
  const body = await response.blob().catch(refuseNetwork);
  checkDownload({
    ok: response.ok,
    headerNames: [...response.headers.keys()],
    refusal: response.ok ? null : await body.text(),
  });
  await save(name, body).catch(refuseStorage);
};

export const wipeAccountFiles = () =>
  removeWhere((name) => !name.startsWith(`${ALARMS_FOLDER}/`));
