import {TEXTS} from '.';

const entriesOf = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : entriesOf(value, `${path}${key}.`),
  );

// Each key with its placeholders. A plural form may spell its count out.
const shapeOf = (language) =>
  Object.fromEntries(
    TEXTS.flatMap((texts) => entriesOf(texts[language])).map(([key, text]) => [
      key.replace(/_(zero|one|many|other)$/, ''),
      [...new Set(text.match(/\{\{(?!count)\w+/g))].sort(),
    ]),
  );

test('both languages have the same keys and placeholders', () => {
  expect(shapeOf('pt')).toEqual(shapeOf('en'));
});

test('no file overwrites a section of another', () => {
  const sections = TEXTS.flatMap(({en}) => Object.keys(en));
  expect(
    sections.filter((name, index) => sections.indexOf(name) !== index),
  ).toEqual([]);
});
