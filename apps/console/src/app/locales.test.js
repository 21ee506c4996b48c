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

// Each quoted key in the code, as a pattern: `chat.${name}` stands for any name,
// and 'content.categories' for every key under it.
const QUOTED_KEY = new RegExp(`['\`]((?:${areas.join('|')})\\.[^'\`]+)`, 'g');
const patterns = readdirSync(SOURCE, {recursive: true})
  .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
  .flatMap((file) => [
    ...readFileSync(path.join(SOURCE, file), 'utf8')
      .replace(/^\s*\/\/.*/gm, '')
      .matchAll(QUOTED_KEY),
  ])
  .map(([, key]) => key)
  .filter((key) => !/^call\.(signal|changed)$/.test(key))
  .map((key) => key.replaceAll('.', '\\.').replace(/\$\{.*?\}/g, '\\w+'))
  .map((key) => new RegExp(`^${key}(\\.\\w+)?$`));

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
