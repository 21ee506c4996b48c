import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import {test} from 'node:test';
import {PROBLEMS} from './problems.js';

const placeholders = (text) => new Set(text.match(/\{\w+\}/g));

test('every problem is defined once, in both languages, with the same placeholders', async () => {
  const names = readdirSync(new URL('problems', import.meta.url));
  const areas = await Promise.all(
    names.map((name) => import(`./problems/${name}`)),
  );
  assert.deepEqual(
    areas.flatMap((area) => Object.keys(area.default)).sort(),
    Object.keys(PROBLEMS).sort(),
  );
  for (const [code, [status, english, portuguese]] of Object.entries(
    PROBLEMS,
  )) {
    assert.ok(status >= 400 && english && portuguese, code);
    assert.deepEqual(placeholders(portuguese), placeholders(english), code);
  }
});
