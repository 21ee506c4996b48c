import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';

const SOURCE = path.join(import.meta.dirname, '..');
const PLURAL = /_(zero|one|other)$/;

const flatten = (prefix, value) =>
  typeof value === 'string'
    ? [[prefix, value]]
    : Object.entries(value).flatMap(([name, inner]) =>
        flatten(`${prefix}.${name}`, inner),
      );

const areas = readdirSync(path.join(SOURCE, 'locales')).map((file) =>
  path.basename(file, '.js'),
);
const textsIn = async (language) => {
  const texts = [];
  for (const area of areas) {
    const locale = await import(`../locales/${area}.js`);
    texts.push(...flatten(area, locale.default[language]));
  }
  return texts;
};
const [en, pt] = await Promise.all(['en', 'pt'].map(textsIn));
const keys = en.map(([key]) => key.replace(PLURAL, ''));

// Each quoted key in the code, as a pattern. In `chat.notes.${name}` any name
// fits, but in `chat.${name}` only a word that the same file quotes, or no text
// of that area could ever be found unused. 'content.categories' stands for
// every key under it.
const QUOTED_KEY = new RegExp(`['\`]((?:${areas.join('|')})\\.[^'\`]+)`, 'g');
const SOCKET_EVENTS = ['call.signal', 'call.changed'];
const patternsIn = (code) => {
  const words = code.match(/(?<=['"])\w+(?=['"])/g)?.join('|');
  return [...code.matchAll(QUOTED_KEY)]
    .map(([, key]) => key)
    .filter((key) => !SOCKET_EVENTS.includes(key))
    .map((key) =>
      key
        .replace(/^(?!fields)(\w+\.)\$\{.*?\}/, `$1(${words})`)
        .replace(/\$\{.*?\}/g, '\\w+')
        .replaceAll('.', '\\.'),
    )
    .map((key) => new RegExp(`^${key}(\\.\\w+)?$`));
};
const patterns = readdirSync(SOURCE, {recursive: true})
  .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
  .map((file) => readFileSync(path.join(SOURCE, file), 'utf8'))
  .flatMap((code) => patternsIn(code.replace(/^\s*\/\/.*/gm, '')));

// A singular may spell out its 1, so a plural is compared by its general form.
const shapeOf = (texts) =>
  texts
    .filter(([key]) => !/_(zero|one)$/.test(key))
    .map(([key, text]) => `${key} ${text.match(/\{\{\w+\}\}/g)?.sort()}`)
    .sort();

test('both languages have the same keys and placeholders', () => {
  assert.deepEqual(shapeOf(pt), shapeOf(en));
});

test('every key that the code asks for exists', () => {
  assert.deepEqual(
    patterns.filter((pattern) => !keys.some((key) => pattern.test(key))),
    [],
  );
});

test('every text is used', () => {
  assert.deepEqual(
    keys.filter((key) => !patterns.some((pattern) => pattern.test(key))),
    [],
  );
});
