import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {mkdtemp, rm, truncate} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {createFileStore} from './fileStore.js';
import {createSecrets} from './secrets.js';

const BLOCK = 65_536;

test('files of any size come back whole, and not when cut short or under another key', async (t) => {
  const root = await mkdtemp(path.join(tmpdir(), 'telehealth-'));
  t.after(() => rm(root, {recursive: true}));
  const files = createFileStore(root, createSecrets('one key'));
  let id;
  for (const size of [0, 1, BLOCK - 1, BLOCK, BLOCK + 1, 2 * BLOCK]) {
    const bytes = randomBytes(size);
    id = await files.save(bytes);
    assert.equal(await files.sizeOf(id), size);
    assert.ok(bytes.equals(await files.read(id)));
  }
  await assert.rejects(
    createFileStore(root, createSecrets('another')).read(id),
    /authenticate/,
  );
  await truncate(path.join(root, id.slice(0, 2), id), BLOCK + 16);
  await assert.rejects(files.read(id), /authenticate/);
});
