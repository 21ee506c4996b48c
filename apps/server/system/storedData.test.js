import assert from 'node:assert/strict';
import {globSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {test} from 'node:test';
import {restore} from '../src/backup/service.js';
import {openContext} from '../src/context.js';
import {asDemo} from '../src/demo/settings.js';
import {listen} from '../src/listen.js';
import {readSettings} from '../src/settings.js';
import {realSettings} from '../testing/processes.js';
import {
  PASSPHRASE,
  STORED_AT,
  readEverything,
} from '../testing/stored/release.js';

for (const backup of globSync(
  path.join(import.meta.dirname, '../testing/stored/*.age'),
)) {
  test(`what release ${path.basename(backup, '.age')} stored opens whole`, async (t) => {
    const {env, remove} = await realSettings();
    const settings = asDemo(
      readSettings({...env, PORT: '0', LOG_LEVEL: 'silent'}),
    );
    await restore(settings, backup, PASSPHRASE);
    const server = await listen(
      await openContext(settings, {clock: {now: () => new Date(STORED_AT)}}),
    );
    t.after(() => server.stop().then(remove));

    // A later release may add fields, but must lose and change none.
    assert.partialDeepStrictEqual(
      await readEverything(`http://127.0.0.1:${server.port}`),
      JSON.parse(await readFile(backup.replace(/age$/, 'json'))),
    );
  });
}
