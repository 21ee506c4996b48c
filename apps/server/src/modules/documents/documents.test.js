import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {readFile, readdir} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {DOCUMENT_MAX_BYTES} from '@telehealth/rules/schemas/documents';
import {standInFor} from '../../../testing/standIn.js';
import {filesFolder} from '../../platform/fileStore.js';

const pdfOf = (size) =>
  Buffer.concat([
    Buffer.from('%PDF-1.4\n'),
    Buffer.alloc(size - 9, 'private words '),
  ]);
const upload = (member, bytes, fields) =>
  member.upload(
    '/api/documents',
    {kind: 'prescription', title: 'Receita', issuedOn: '2024-05-06', ...fields},
    new File([bytes], 'photo.jpg', {type: 'image/jpeg'}),
  );
const storedFiles = async ({context}) =>
  (
    await readdir(filesFolder(context.settings), {
      recursive: true,
      withFileTypes: true,
    })
  )
    .filter((entry) => entry.isFile())
    .map(({parentPath, name}) => path.join(parentPath, name));

test('a document of exactly 10 MB is stored encrypted and comes back whole, for an inactive member too', async (t) => {
  const server = await standInFor(t);
  const member = await server.as('suspended');
  const bytes = pdfOf(DOCUMENT_MAX_BYTES);
  const {id, mime, sizeBytes, fileUri} = await upload(member, bytes);
  assert.deepEqual([mime, sizeBytes], ['application/pdf', 10_485_760]);
  assert.ok(
    bytes.equals(await member.get(fileUri, {}, {responseType: 'arraybuffer'})),
  );
  for (const file of await storedFiles(server)) {
    assert.equal((await readFile(file)).includes('private words'), false);
  }
  const renamed = await member.patch(`/api/documents/${id}`, {
    title: 'Renamed',
  });
  assert.deepEqual(
    [renamed.title, renamed.issuedOn],
    ['Renamed', '2024-05-06'],
  );
  await member.delete(`/api/documents/${id}`);
  assert.deepEqual((await member.get('/api/documents')).items, []);
});

test('ASVS 5.2.2: size, content and details are each refused by name, leaving no file', async (t) => {
  const server = await standInFor(t);
  const member = await server.as('member2');
  const before = await storedFiles(server);
  for (const size of [DOCUMENT_MAX_BYTES + 1, 12 * 1024 * 1024]) {
    await assert.rejects(upload(member, pdfOf(size)), {
      message: 'The file is larger than the 10 MB limit',
    });
  }
  for (const content of ['', '<html>', '\0\0\0\x18ftypheic\0\0\0\0mif1heic']) {
    await assert.rejects(upload(member, content), {code: 'document_type'});
  }
  await assert.rejects(upload(member, pdfOf(99), {issuedOn: '31/02/2024'}), {
    fields: {issuedOn: 'date_invalid'},
  });
  assert.deepEqual(await storedFiles(server), before);
});

test('a retried upload makes one document, and parallel uploads never pass 200', async (t) => {
  const server = await standInFor(t);
  const member = await server.as('member2');
  const before = (await storedFiles(server)).length;
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => upload(member, pdfOf(99), {id})));
  const results = await Promise.allSettled(
    Array.from({length: 210}, () => upload(member, pdfOf(99))),
  );
  assert.equal(
    results.filter(({reason}) => reason?.code === 'too_many_documents').length,
    11,
  );
  assert.equal((await member.get('/api/documents')).items.length, 200);
  assert.equal((await storedFiles(server)).length - before, 200);
  assert.equal((await upload(member, pdfOf(99), {id})).id, id);
  await assert.rejects(upload(await server.as('member3'), pdfOf(99), {id}), {
    code: 'not_found',
  });
});
