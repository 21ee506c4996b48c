import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as settle} from 'node:timers/promises';
import {Problem} from '@telehealth/rules/problems';
import {createNotesSaver, RETRY_MS} from './notesSaver.js';

// Keeps notes as the server does: only a higher revision replaces them.
const setUp = (t) => {
  t.mock.timers.enable({apis: ['setTimeout']});
  const world = {
    stored: {text: '', revision: 0},
    draft: null,
    losesAnswers: false,
  };
  world.open = () =>
    createNotesSaver({
      stored: world.stored,
      draft: world.draft || null,
      keepDraft: (draft) => (world.draft = draft),
      load: async () => world.stored,
      save: async (notes) => {
        if (notes.revision > world.stored.revision) {
          world.stored = notes;
        }
        if (world.losesAnswers || world.stored.text !== notes.text) {
          throw new Problem(
            world.losesAnswers ? 'network_unavailable' : 'notes_changed',
          );
        }
        return world.stored;
      },
    });
  world.wait = async () => {
    for (let round = 0; round < 3; round++) {
      t.mock.timers.tick(RETRY_MS);
      await settle();
    }
  };
  return world;
};

test('a burst of typing is one save, which leaves no draft', async (t) => {
  const world = setUp(t);
  const saver = world.open();
  ['a', 'ab', 'abc'].forEach(saver.type);
  await world.wait();
  assert.deepEqual(world.stored, {text: 'abc', revision: 1});
  assert.equal(world.draft, false);
});

test('a lost answer and a reload lose nothing and raise no conflict', async (t) => {
  const world = setUp(t);
  world.losesAnswers = true;
  const before = world.open();
  before.type('first');
  await world.wait();
  before.type('first, second');
  t.mock.timers.reset();
  t.mock.timers.enable({apis: ['setTimeout']});

  world.losesAnswers = false;
  const after = world.open();
  await world.wait();
  assert.equal(world.stored.text, 'first, second');
  assert.deepEqual(after.getState(), {
    text: 'first, second',
    unsaved: false,
    problem: null,
  });
});

test('another window’s notes are never overwritten', async (t) => {
  const world = setUp(t);
  const saver = world.open();
  world.stored = {text: 'theirs', revision: 1};
  saver.type('mine');
  await world.wait();
  saver.type('mine too');
  await world.wait();
  assert.equal(world.stored.text, 'theirs');
  assert.equal(saver.getState().problem.code, 'notes_changed');

  await saver.keepBoth();
  await world.wait();
  assert.equal(world.stored.text, 'theirs\n\nmine too');
});
