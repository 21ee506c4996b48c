import {getToken} from './signIn.js';

// What this tab remembers through a reload. Sign-out wipes it.
export const readStored = (key) => JSON.parse(sessionStorage.getItem(key));

export const store = (key, value) =>
  sessionStorage.setItem(key, JSON.stringify(value));

const DRAFT = 'draft:';

export const readDraft = (key) => readStored(DRAFT + key);

// A request that settles after sign-out must not write its draft back.
export const saveDraft = (key, value) => {
  if (!value) {
    sessionStorage.removeItem(DRAFT + key);
  } else if (getToken()) {
    store(DRAFT + key, value);
  }
};

export const hasDrafts = () =>
  Object.keys(sessionStorage).some((key) => key.startsWith(DRAFT));
