import assert from 'node:assert/strict';
import {mkdtemp, rm, truncate, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {test} from 'node:test';
import {createPostgresDatabase} from '../../testing/database.js';
import {telehealth} from '../../testing/processes.js';

test('import previews, stops at bad rows, applies, and reads its own export', async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'telehealth-'));
  const database = process.env.TEST_DATABASE_URL
    ? await createPostgresDatabase()
    : null;
  t.after(() => Promise.all([database?.drop(), rm(folder, {recursive: true})]));
  const env = {
    DATA_DIR: folder,
    DATABASE_URL: database?.url ?? '',
    SECRET_KEY: 'k'.repeat(32),
  };
  const file = path.join(folder, 'list.csv');
  const load = (...flags) =>
    telehealth(['import', 'medicines', file, ...flags], env).catch(
      (failure) => failure,
    );
  const flags = ['--price-column', 'PMC 18%', '--discount', '30', '--json'];
  await writeFile(
    file,
    'Produto;Substância;Apresentação;PMC 17%;PMC 18%\nA;a;1 MG;1,00;50,00\nB;b;1 MG;1,00;1.234\nC;c;1 MG;;',
  );

  assert.match((await load()).stderr, /PMC 17%; PMC 18%\nUse --price-column/);
  assert.equal((await load(...flags, '--apply')).code, 1);

  const {errors, ...counts} = JSON.parse(
    (await load(...flags, '--apply', '--skip-bad-rows')).stdout,
  );
  assert.deepEqual(counts, {created: 1, updated: 0, unchanged: 0, skipped: 1});
  assert.deepEqual(
    errors.map(({row}) => row),
    [3],
  );
  assert.match(
    errors[0].message,
    /^PMC 18%: .*thousands or decimals.*"1\.234"/,
  );

  const {stdout} = await telehealth(['export', 'medicines'], env);
  assert.match(stdout, /^,A,a,1 MG,,,5000,30,true,/m);
  await writeFile(file, stdout);
  assert.match(
    (await load()).stdout,
    /0 new, 0 changed, 1 unchanged.*\nThis is a preview/,
  );

  await truncate(file, 100 * 1024 * 1024 + 1);
  assert.match((await load()).stderr, /100 MB/);
});
