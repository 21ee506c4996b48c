import assert from 'node:assert/strict';
import {test} from 'node:test';
import {arrivalIn, needsAttention, queueItems} from './queueItems.js';

const me = {id: 'me'};
const chat = (id, changes) => ({
  id,
  owner: null,
  lastSeq: 1,
  staffReadSeq: 0,
  ...changes,
});
const itemsOf = (queue) =>
  queueItems({calls: [], chats: [], wrapUps: [], callBacks: [], ...queue});
const arrival = (before, after) => arrivalIn(itemsOf(before), itemsOf(after));

test('the Queue lists the most urgent first, and counts only what needs someone', () => {
  const items = itemsOf({
    callBacks: [{id: 'missed'}],
    chats: [
      chat('read', {owner: me, staffReadSeq: 1}),
      chat('unread', {owner: me}),
      chat('free'),
    ],
    calls: [
      {id: 'waiting', state: 'waiting'},
      {id: 'live', state: 'in_call'},
    ],
    wrapUps: [{id: 'unsigned'}],
  });
  const ids = (list) => list.map(({work}) => work.id).join(' ');
  assert.equal(ids(items), 'live unsigned waiting free read unread missed');
  assert.equal(
    ids(items.filter(needsAttention)),
    'unsigned waiting free unread missed',
  );
});

test('what members and colleagues do is an arrival', () => {
  const mine = (lastSeq) => ({chats: [chat('a', {owner: me, lastSeq})]});
  const call = (state) => ({calls: [{id: 'c', state}]});
  assert.equal(arrival({}, {chats: [chat('a')]}), 'waitingChats');
  assert.equal(
    arrival({}, {chats: [chat('a')], ...call('waiting')}),
    'waitingCalls',
  );
  assert.equal(arrival(call('ringing'), call('waiting')), 'waitingCalls');
  assert.equal(arrival(call('waiting'), {callBacks: [{id: 'c'}]}), 'callBacks');
  assert.equal(arrival(mine(1), mine(2)), 'myChats');
  assert.equal(arrival({}, mine(0)), 'myChats');
});

test('claiming, replying and a refetch are not arrivals', () => {
  const free = {chats: [chat('a')]};
  const claimed = {chats: [chat('a', {owner: me})]};
  const replied = {
    chats: [chat('a', {owner: me, lastSeq: 2, staffReadSeq: 2})],
  };
  assert.equal(arrival(free, free), undefined);
  assert.equal(arrival(free, claimed), undefined);
  assert.equal(arrival(claimed, replied), undefined);
});

test('a pending summary blocks every call but its own session’s', () => {
  const calls = [
    {state: 'waiting', sessionId: 'dropped'},
    {state: 'waiting', sessionId: 'other'},
  ];
  const blocked = (queue) =>
    itemsOf(queue)
      .filter(({waiting}) => waiting)
      .map((item) => item.blocked);
  assert.deepEqual(blocked({calls}), [false, false]);
  assert.deepEqual(blocked({calls, wrapUps: [{sessionId: 'dropped'}]}), [
    false,
    true,
  ]);
  assert.deepEqual(
    blocked({
      calls: [{state: 'waiting', sessionId: null}],
      wrapUps: [{sessionId: null}],
    }),
    [true],
  );
});
