import {randomUUID} from 'node:crypto';
import {glob, mkdir, open, rename, rm, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {NONCE_BYTES, TAG_BYTES, decrypt, encrypt} from './secrets.js';

// Files are sealed in blocks, each on its own, so that a range can be read.
const BLOCK_BYTES = 64 * 1024;
const SEALED_BYTES = BLOCK_BYTES + TAG_BYTES;

// Marking the last block makes a truncated file fail to open.
const nonceFor = (index, isLast) => {
  const nonce = Buffer.alloc(NONCE_BYTES);
  nonce.writeUInt32BE(index);
  nonce[NONCE_BYTES - 1] = Number(isLast);
  return nonce;
};

const sealBlocks = async function* (source, key) {
  let rest = Buffer.alloc(0);
  let index = 0;
  for await (const chunk of source) {
    rest = Buffer.concat([rest, chunk]);
    for (; rest.length > BLOCK_BYTES; rest = rest.subarray(BLOCK_BYTES)) {
      yield encrypt(
        key,
        nonceFor(index++, false),
        rest.subarray(0, BLOCK_BYTES),
      );
    }
  }
  yield encrypt(key, nonceFor(index, true), rest);
};

const flushFolder = async (folder) => {
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
};

// Kept apart, so that resetting the demo can never erase real files.
export const filesFolder = ({dataDir, demo}) =>
  path.join(dataDir, demo ? 'demo-files' : 'files');

export const createFileStore = (root, secrets) => {
  const pathOf = (id) => path.join(root, id.slice(0, 2), id);
  const keyOf = (id) => secrets.keyFor(`file ${id}`);
  const remove = (id) => rm(pathOf(id), {force: true});

  const sizeOf = async (id) => {
    const {size} = await stat(pathOf(id));
    return size - Math.ceil(size / SEALED_BYTES) * TAG_BYTES;
  };

  const openBlocks = async function* (id, start, end) {
    const size = await sizeOf(id);
    const lastBlock = Math.max(0, Math.ceil(size / BLOCK_BYTES) - 1);
    const key = keyOf(id);
    const handle = await open(pathOf(id));
    try {
      for (
        let index = Math.floor(start / BLOCK_BYTES);
        index <= lastBlock && index * BLOCK_BYTES <= end;
        index++
      ) {
        const sealed = Buffer.alloc(SEALED_BYTES);
        const {bytesRead} = await handle.read(
          sealed,
          0,
          SEALED_BYTES,
          index * SEALED_BYTES,
        );
        const offset = index * BLOCK_BYTES;
        yield decrypt(
          key,
          nonceFor(index, index === lastBlock),
          sealed.subarray(0, bytesRead),
        ).subarray(
          Math.max(0, start - offset),
          Math.min(BLOCK_BYTES, end + 1 - offset),
        );
      }
    } finally {
      await handle.close();
    }
  };

  // `end` is inclusive, as in an HTTP range.
  const stream = (id, {start = 0, end = Infinity} = {}) =>
    Readable.from(openBlocks(id, start, end), {objectMode: false});

  return {
    sizeOf,
    stream,
    remove,
    // The finished files' paths within the store.
    list: () => Array.fromAsync(glob('??/!(*.partial)', {cwd: root})),
    read: (id) => buffer(stream(id)),
    // Takes a Buffer or a stream, and gives the id once the file is on disk.
    save: async (content) => {
      const id = randomUUID();
      const folder = path.dirname(pathOf(id));
      const partial = `${pathOf(id)}.partial`;
      const source = Buffer.isBuffer(content) ? [content] : content;
      await mkdir(folder, {recursive: true, mode: 0o700});
      try {
        await writeFile(partial, sealBlocks(source, keyOf(id)), {
          flush: true,
          mode: 0o600,
        });
        await rename(partial, pathOf(id));
        await flushFolder(folder);
      } catch (error) {
        await rm(partial, {force: true});
        throw error;
      }
      return id;
    },
  };
};
