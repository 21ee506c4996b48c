import {SECOND} from '@telehealth/rules/dates';
import {createEmitter, createObservable} from './observable.js';

export const RETRY_AFTER_MS = 10 * SECOND;

// These pass by themselves. Anything else is a refusal of that one message.
const PASSING_PROBLEMS = ['network_unavailable', 'unexpected', 'not_signed_in'];

// Sends each thread's messages one at a time, in the order they were written.
// An item is {id, threadId, text, photo, sentAt, state: 'sending' | 'failed',
// refusal}, and leaves only once the server has it.
//
// `storage` is {read, write} for the list. `photos` is {toFile, discard}: it
// turns an item's `photo` into what `api.upload` takes, and deletes it.
export const createOutbox = ({
  api,
  socket,
  newId,
  storage,
  photos,
  now = Date.now,
}) => {
  const [view, update] = createObservable({
    items: (storage?.read() ?? []).map((item) => ({...item, state: 'failed'})),
  });
  const {on, emit} = createEmitter();
  const busyThreads = new Set();
  let retryTimer = null;
  let stopped = false;

  const items = () => view.getState().items;

  // A send that settles after sign-out must not write the wiped list back.
  const save = (next) => {
    if (!stopped) {
      storage?.write(next);
    }
    update({items: next});
  };

  const amend = (matches, changes) =>
    items().some(matches) &&
    save(items().map((item) => (matches(item) ? {...item, ...changes} : item)));

  const withId = (id) => (item) => item.id === id;
  const waitingIn = (threadId) => (item) =>
    item.threadId === threadId && !item.refusal;

  const remove = (id) => {
    const item = items().find(withId(id));
    if (item) {
      save(items().filter((other) => other !== item));
      if (item.photo) {
        photos?.discard(item.photo);
      }
    }
  };

  const upload = async ({id, threadId, photo}) => {
    const file = photos ? await photos.toFile(photo) : photo;
    const {imageId} = await api.upload(
      `/api/threads/${threadId}/images`,
      {},
      file,
    );
    amend(withId(id), {imageId});
  };

  const deliver = async ({id, threadId, text, imageId}) => {
    const message = await socket.request('message.send', {
      id,
      threadId,
      text,
      imageId,
    });
    emit('sent', message);
    remove(id);
  };

  const postpone = (threadId) => {
    amend(waitingIn(threadId), {state: 'failed'});
    clearTimeout(retryTimer);
    retryTimer =
      !stopped && socket.isOnline() && setTimeout(flushAll, RETRY_AFTER_MS);
  };

  const flush = async (threadId) => {
    if (busyThreads.has(threadId)) {
      return amend(waitingIn(threadId), {state: 'sending'});
    }
    if (stopped || !socket.isOnline()) {
      return postpone(threadId);
    }
    busyThreads.add(threadId);
    amend(waitingIn(threadId), {state: 'sending'});
    let item;
    while (!stopped && (item = items().find(waitingIn(threadId)))) {
      try {
        await (item.photo && !item.imageId ? upload(item) : deliver(item));
      } catch ({code = 'unexpected', details}) {
        if (PASSING_PROBLEMS.includes(code)) {
          postpone(threadId);
          break;
        }
        amend(withId(item.id), {state: 'failed', refusal: {code, details}});
      }
    }
    busyThreads.delete(threadId);
  };

  const flushAll = () =>
    new Set(items().map(({threadId}) => threadId)).forEach(flush);

  return {
    ...view,
    on,
    // Drops a message: one given up on, or one that the thread turns out to hold.
    remove,
    add: ({threadId, text, photo}) => {
      const sentAt = new Date(now()).toISOString();
      const item = {id: newId(), threadId, text, photo, sentAt};
      save([...items(), {...item, state: 'sending'}]);
      flush(threadId);
    },
    retry: (id) => {
      amend(withId(id), {refusal: null});
      if (!socket.isOnline()) {
        socket.reconnectNow();
      }
      flushAll();
    },
    // Returns the function that stops it.
    start: () => {
      stopped = false;
      const stopListening = socket.on('connected', flushAll);
      flushAll();
      return () => {
        stopped = true;
        clearTimeout(retryTimer);
        stopListening();
      };
    },
  };
};
