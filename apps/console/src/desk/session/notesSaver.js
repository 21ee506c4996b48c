import {createObservable} from '@telehealth/client/observable';
import {SECOND} from '@telehealth/rules/dates';

const PAUSE_MS = 0.7 * SECOND;
export const RETRY_MS = 5 * SECOND;

// Saves notes as they are typed, one request at a time. `stored` is the
// server's {text, revision}; `draft` is what `keepDraft` was last given. A save
// whose answer was lost is repeated unchanged, so `notes_changed` can only mean
// another window, and then nothing is overwritten until `keepBoth`.
export const createNotesSaver = ({stored, draft, load, save, keepDraft}) => {
  let {saved = stored, sending = null} = draft ?? {};
  let timer = null;
  let busy = false;
  const [view, update] = createObservable({
    text: draft?.text ?? stored.text,
    unsaved: Boolean(draft),
    problem: null,
  });
  const state = view.getState;

  const show = (changes) => {
    const {text} = {...state(), ...changes};
    const unsaved = Boolean(sending) || text !== saved.text;
    keepDraft(unsaved && {text, saved, sending});
    update({...changes, unsaved});
  };

  const saveIn = (delay) => {
    clearTimeout(timer);
    timer = setTimeout(flush, delay);
  };

  const flush = async () => {
    if (busy || !state().unsaved || state().problem?.code === 'notes_changed') {
      return;
    }
    busy = true;
    sending ??= {text: state().text, revision: saved.revision + 1};
    show();
    try {
      saved = await save(sending);
      sending = null;
      show({problem: null});
      saveIn(PAUSE_MS);
    } catch (problem) {
      if (problem.status >= 500) {
        saveIn(RETRY_MS);
      } else {
        sending = null;
      }
      show({problem});
    }
    busy = false;
  };

  if (draft) {
    saveIn(0);
  }

  return {
    ...view,
    type: (text) => {
      show({text});
      saveIn(PAUSE_MS);
    },
    keepBoth: async () => {
      saved = await load();
      show({text: `${saved.text}\n\n${state().text}`, problem: null});
      saveIn(0);
    },
  };
};
