import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {readFile, truncate} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {runSql} from '../testing/database.js';
import {personWith} from '../testing/person.js';
import {
  installationFor,
  realSettings,
  startTelehealth,
  telehealth,
} from '../testing/processes.js';

const BACKUP_PASSPHRASE = 'a passphrase for the test';

test('a backup made while documents come and go restores whole, and only with its secrets', async (t) => {
  const installation = await installationFor(t);
  const [{token}] = await installation.addMembers(1);
  const member = await personWith((await installation.serve()).url, token);
  const contents = new Map();
  const upload = async () => {
    const bytes = Buffer.concat([
      Buffer.from('%PDF-1.4\n'),
      randomBytes(70_000),
    ]);
    const {id} = await member.upload(
      '/api/documents',
      {kind: 'certificate', title: 'Sick note', issuedOn: '2024-01-01'},
      new Blob([bytes]),
    );
    contents.set(id, bytes);
    return id;
  };
  const kept = await upload();

  const file = path.join(installation.env.DATA_DIR, 'backup.age');
  let backingUp = true;
  const backup = telehealth(['backup', file], {
    ...installation.env,
    BACKUP_PASSPHRASE,
  }).finally(() => (backingUp = false));
  for (let previous = await upload(); backingUp; await sleep(20)) {
    const next = await upload();
    await member.delete(`/api/documents/${previous}`);
    previous = next;
  }
  await backup;
  assert.equal((await readFile(file)).includes('PGDMP'), false);

  const target = await realSettings();
  const env = {
    ...target.env,
    SECRET_KEY: installation.env.SECRET_KEY,
    BACKUP_PASSPHRASE,
  };
  const restore = (changes) =>
    telehealth(['restore', file], {...env, ...changes});
  await assert.rejects(restore({BACKUP_PASSPHRASE: 'another passphrase'}), {
    stderr: /BACKUP_PASSPHRASE is wrong/,
  });
  await assert.rejects(restore({SECRET_KEY: target.env.SECRET_KEY}), {
    stderr: /SECRET_KEY is not the key/,
  });
  assert.deepEqual(
    await runSql(
      env.DATABASE_URL,
      "select 1 from pg_tables where schemaname = 'public'",
    ),
    [],
  );
  await restore();
  await assert.rejects(restore(), {stderr: /not empty/});

  const server = await startTelehealth('serve', env);
  t.after(() => server.stop().then(target.remove));
  const restored = await personWith(server.url, token);
  const {items} = await restored.get('/api/documents');
  assert.ok(items.length >= 2 && items.some(({id}) => id === kept));
  for (const {id, fileUri} of items) {
    assert.ok(
      contents
        .get(id)
        .equals(await restored.get(fileUri, {}, {responseType: 'arraybuffer'})),
    );
  }

  const empty = await realSettings();
  t.after(empty.remove);
  await truncate(file, 100_000);
  await assert.rejects(restore({DATABASE_URL: empty.env.DATABASE_URL}), {
    stderr: /damaged/,
  });
});
