import {Problem} from '@telehealth/rules/problems';
import {createStandInSocket} from './standInSocket.js';

const NURSE = {id: 'nurse-1', name: 'Ana Lima', role: 'nurse'};
export const MEMBER = {id: 'member-1', name: 'Maria Souza', role: 'member'};

// One thread as docs/api.md describes it, behind a stand-in socket and an API.
export const createScriptedThread = (threadId = 'thread-1') => {
  const stored = [];
  const uploads = [];
  const reads = [];
  const details = {id: threadId, kind: 'care', status: 'open', owner: null};

  const commit = (sender, {id = `m${stored.length + 1}`, text, imageId}) => {
    if (!stored.some((message) => message.id === id)) {
      stored.push({
        id,
        threadId,
        seq: stored.length + 1,
        senderId: sender.id,
        senderName: sender.name,
        senderRole: sender.role,
        text: text ?? null,
        imageUrl: imageId ? `/api/images/${imageId}` : null,
        sentAt: '2026-03-02T12:00:00.000Z',
        state: 'sent',
      });
    }
    return stored.find((message) => message.id === id);
  };

  const socket = createStandInSocket({
    'message.send': (message) => commit(MEMBER, message),
  });

  const page = ({after, before = Infinity, limit = 50} = {}) => ({
    items:
      after === undefined
        ? stored.filter(({seq}) => seq < before).slice(-limit)
        : stored.slice(after, after + limit),
    lastSeq: stored.length,
  });
  const thread = () => ({
    ...details,
    lastSeq: stored.length,
    memberReadSeq: reads.at(-1) ?? 0,
  });

  const whenOnline =
    (answer) =>
    async (...request) => {
      if (!socket.isOnline()) {
        throw new Problem('network_unavailable');
      }
      return answer(...request);
    };

  const api = {
    get: whenOnline((url, query) =>
      url.endsWith('/messages') ? page(query) : thread(),
    ),
    post: whenOnline((_url, {seq}) => reads.push(seq)),
    upload: whenOnline((_url, _fields, file) => ({
      imageId: `image-${uploads.push(file)}`,
    })),
  };

  return {
    threadId,
    socket,
    api,
    stored,
    uploads,
    reads,
    details,
    commit,
    // Commits a nurse's messages without announcing them.
    reply: (count = 1) =>
      Array.from({length: count}, () =>
        commit(NURSE, {text: `Reply ${stored.length + 1}`}),
      ),
  };
};
