import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {randomBytes, randomUUID} from 'node:crypto';
import {glob} from 'node:fs/promises';
import {test} from 'node:test';
import {runSql} from '../testing/database.js';
import {personWith} from '../testing/person.js';
import {installationFor} from '../testing/processes.js';

// Filling a real disk takes privileges, so each write is made to fail as it would.
const FAIL_AT_COMMIT = `
  create function fail() returns trigger language plpgsql as 'begin raise disk_full; end';
  create constraint trigger full_disk after insert on messages
    deferrable initially deferred for each row execute function fail()`;

test('a write that the disk refuses is never acknowledged or announced', async (t) => {
  const installation = await installationFor(t);
  const {DATABASE_URL, DATA_DIR} = installation.env;
  const {url, pid} = await installation.serve();
  const [{token, threadId}] = await installation.addMembers(1);
  const member = await personWith(url, token);
  const [phone, otherPhone] = [await member.connect(), await member.connect()];

  await runSql(DATABASE_URL, FAIL_AT_COMMIT);
  const id = randomUUID();
  await assert.rejects(phone.say(threadId, 'Not stored', id), {
    code: 'unexpected',
  });
  await runSql(DATABASE_URL, 'drop trigger full_disk on messages');
  assert.equal((await phone.say(threadId, 'Stored', id)).seq, 1);
  assert.equal((await otherPhone.next('message.new')).text, 'Stored');

  execFileSync('prlimit', ['--pid', String(pid), '--fsize=100000']);
  const pdf = new Blob(['%PDF-1.4\n', randomBytes(300_000)]);
  await assert.rejects(
    member.upload(
      '/api/documents',
      {kind: 'certificate', title: 'Note', issuedOn: '2024-01-01'},
      pdf,
    ),
    {code: 'unexpected'},
  );
  assert.deepEqual((await member.get('/api/documents')).items, []);
  assert.deepEqual(
    await Array.fromAsync(glob('files/*/*', {cwd: DATA_DIR})),
    [],
  );
});
