// `node apps/server/testing/stored/make.js VERSION` keeps a release's stored
// data as a backup, beside what the API read from it.
import {randomUUID} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {startPostgres} from '../../../../scripts/postgres.js';
import {backUp} from '../../src/backup/service.js';
import {startStandIn} from '../standIn.js';
import {PASSPHRASE, STORED_AT, readEverything} from './release.js';

const base = path.join(import.meta.dirname, process.argv[2]);
const postgres = await startPostgres();
process.env.TEST_DATABASE_URL = postgres.url;
const server = await startStandIn({now: STORED_AT});
const [member, psychologist, nurse] = await Promise.all(
  ['member', 'psychologist', 'nurse'].map((who) => server.as(who)),
);

const threadId = member.careThreadId;
const photo = await sharp({
  create: {width: 8, height: 8, channels: 3, background: 'red'},
})
  .png()
  .toBuffer();
const {imageId} = await member.upload(
  `/api/threads/${threadId}/images`,
  {},
  new Blob([photo]),
);
await (
  await member.connect()
).ask('message.send', {id: randomUUID(), threadId, imageId});
const {sessions, record} = await member.get('/api/me/export');
await psychologist.put(`/api/sessions/${sessions[0].id}/notes`, {
  text: 'Anotação fictícia',
  revision: 1,
});
await nurse.post(`/api/contacts/${record.contacts[0].id}/addenda`, {
  text: 'Adendo fictício',
});
await member.post('/api/sessions', {
  startsAt: '2030-03-05T13:00:00Z',
  weekly: true,
});
await member.post('/api/calls', {kind: 'care'});

await backUp(server.context, `${base}.age`, PASSPHRASE);
await writeFile(
  `${base}.json`,
  JSON.stringify(await readEverything(server.url)),
);
await server.stop();
await postgres.stop();
