import {SECOND} from '@telehealth/rules/dates';
import {createObservable, ignoreFailure} from './observable.js';

export const TYPING_SHOWN_MS = 5 * SECOND;
const TYPING_TOLD_EVERY_MS = 3 * SECOND;
export const SYNC_RETRY_MS = 5 * SECOND;
const CATCH_UP_LIMIT = 200;

const bySeq = (a, b) => a.seq - b.seq;

const sameItems = (a, b) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

// One thread, kept in step with the server. `messages` are oldest first, and
// `unsent` are this thread's outbox items. `cached` is an earlier `snapshot()`.
export const createChat = ({api, socket, outbox, threadId, cached}) => {
  const path = `/api/threads/${threadId}`;
  const [view, update] = createObservable({
    thread: cached?.thread ?? null,
    messages: cached?.messages ?? [],
    unsent: [],
    loaded: Boolean(cached),
    hasEarlier: cached?.messages[0]?.seq > 1,
    loadingEarlier: false,
    problem: null,
    typing: false,
  });
  const state = view.getState;
  // Every message from the first one held up to here is held too.
  let cursor = cached?.messages.at(-1)?.seq ?? 0;
  let threadAnnouncements = 0;
  let readUpTo = 0;
  let typingToldAt = -Infinity;
  let running = false;
  let syncing = null;
  let syncAgain = false;
  let typingTimer = null;
  let retryTimer = null;

  const unsentBeside = (messages) => {
    const unsent = outbox
      .getState()
      .items.filter(
        (item) =>
          item.threadId === threadId &&
          !messages.some(({id}) => id === item.id),
      );
    return sameItems(unsent, state().unsent) ? state().unsent : unsent;
  };
  const showUnsent = () => update({unsent: unsentBeside(state().messages)});

  const takeIn = (arrived, held = state().messages, changes) => {
    const seqs = new Set(held.map(({seq}) => seq));
    const fresh = arrived.filter(({seq}) => !seqs.has(seq));
    fresh.forEach(({seq}) => seqs.add(seq));
    while (seqs.has(cursor + 1)) {
      cursor += 1;
    }
    const messages = fresh.length ? [...held, ...fresh].sort(bySeq) : held;
    update({
      messages,
      unsent: unsentBeside(messages),
      hasEarlier: messages[0]?.seq > 1,
      ...changes,
    });
    // A message whose acknowledgement was lost turns up in the thread.
    fresh.forEach(({id}) => outbox.remove(id));
  };

  const fetchNewest = async () => {
    const {items} = await api.get(`${path}/messages`);
    cursor = items.at(-1)?.seq ?? 0;
    const later = state().messages.filter(({seq}) => seq > cursor);
    takeIn(items, later, {loaded: true});
  };

  const fetchMissed = async () => {
    const after = cursor;
    const {items, lastSeq} = await api.get(`${path}/messages`, {
      after,
      limit: CATCH_UP_LIMIT,
    });
    // Far behind, the newest page is what matters; the rest is history.
    return lastSeq > after + CATCH_UP_LIMIT ? fetchNewest() : takeIn(items);
  };

  const fetchThread = async () => {
    const announcementsBefore = threadAnnouncements;
    const thread = await api.get(path);
    if (threadAnnouncements === announcementsBefore) {
      update({thread});
    }
  };

  const syncUntilSettled = async () => {
    do {
      syncAgain = false;
      clearTimeout(retryTimer);
      const results = await Promise.allSettled([
        fetchThread(),
        state().loaded ? fetchMissed() : fetchNewest(),
      ]);
      const problem = results.find(({reason}) => reason)?.reason ?? null;
      update({problem});
      if (problem?.status >= 500 && running && socket.isOnline()) {
        retryTimer = setTimeout(sync, SYNC_RETRY_MS);
      }
    } while (syncAgain && running);
    syncing = null;
  };

  const sync = () => {
    syncAgain = true;
    syncing ??= syncUntilSettled();
    return syncing;
  };

  const setTyping = (typing) => {
    clearTimeout(typingTimer);
    typingTimer = typing && setTimeout(setTyping, TYPING_SHOWN_MS, false);
    update({typing});
  };

  const receive = (message) => {
    // What is older than the cursor is either held or belongs to history.
    if (message.seq > cursor) {
      takeIn([message]);
    }
    if (message.seq > cursor) {
      sync();
    }
  };

  const inThisThread = (listener) => (data) =>
    (data.threadId ?? data.id) === threadId && listener(data);

  showUnsent();

  return {
    ...view,
    threadId,
    sync,
    // Returns the function that stops it.
    start: () => {
      running = true;
      const subscriptions = [
        outbox.subscribe(showUnsent),
        outbox.on('sent', inThisThread(receive)),
        socket.on('connected', sync),
        socket.on(
          'typing',
          inThisThread(() => setTyping(true)),
        ),
        socket.on(
          'message.new',
          inThisThread((message) => {
            setTyping(false);
            receive(message);
          }),
        ),
        socket.on(
          'thread.changed',
          inThisThread((thread) => {
            threadAnnouncements += 1;
            update({thread});
            if (thread.lastSeq > cursor) {
              sync();
            }
          }),
        ),
      ];
      showUnsent();
      sync();
      return () => {
        running = false;
        subscriptions.forEach((unsubscribe) => unsubscribe());
        clearTimeout(retryTimer);
        setTyping(false);
      };
    },
    loadEarlier: async () => {
      const {loaded, hasEarlier, loadingEarlier, messages} = state();
      if (!loaded || !hasEarlier || loadingEarlier) {
        return;
      }
      update({loadingEarlier: true});
      const before = messages[0].seq;
      try {
        const {items} = await api.get(`${path}/messages`, {before});
        // A catch-up may have replaced what this page was to join.
        if (state().messages[0].seq === before) {
          takeIn(items);
        }
        update({loadingEarlier: false, problem: null});
      } catch (problem) {
        update({loadingEarlier: false, problem});
      }
    },
    send: ({text, photo}) => {
      typingToldAt = -Infinity;
      outbox.add({threadId, text, photo});
    },
    retry: outbox.retry,
    discard: outbox.remove,
    tellTyping: () => {
      if (Date.now() - typingToldAt >= TYPING_TOLD_EVERY_MS) {
        typingToldAt = Date.now();
        socket.request('typing', {threadId}).catch(ignoreFailure);
      }
    },
    // The last message that the reader has been shown with none missing.
    lastSeenSeq: () => cursor,
    markRead: async () => {
      const seq = cursor;
      if (seq > readUpTo) {
        readUpTo = seq;
        await api.post(`${path}/read`, {seq}).catch(() => (readUpTo = 0));
      }
    },
    // The newest messages without a gap, to be given back as `cached`.
    snapshot: (count) => ({
      thread: state().thread,
      messages: state()
        .messages.filter(({seq}) => seq <= cursor)
        .slice(-count),
    }),
  };
};
