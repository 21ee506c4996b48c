// What this tab remembers through a reload. Sign-out wipes it.
export const readStored = (key) => JSON.parse(sessionStorage.getItem(key));

export const store = (key, value) =>
  sessionStorage.setItem(key, JSON.stringify(value));

const DRAFT = 'draft:';

export const readDraft = (key) => readStored(DRAFT + key);

export const saveDraft = (key, value) =>
  value ? store(DRAFT + key, value) : sessionStorage.removeItem(DRAFT + key);

export const hasUnsentWork = () =>
  Object.keys(sessionStorage).some((key) => key.startsWith(DRAFT));
