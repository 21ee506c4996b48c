import {queryClient} from './queryClient.js';

// sessionStorage: a sign-in survives a reload, but not the tab, on a shared computer.
const TOKEN_KEY = 'token';
const OWNER_KEY = 'owner';
export const LAST_ACTIVE_KEY = 'lastActive';
const watchers = new Set();

export const getToken = () => sessionStorage.getItem(TOKEN_KEY);

export const watchToken = (watcher) => {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
};

const announce = () => watchers.forEach((watcher) => watcher());

// Drafts outlive an expired sign-in, but only for the person who wrote them.
export const keepToken = (token, staffId) => {
  if (sessionStorage.getItem(OWNER_KEY) !== staffId) {
    sessionStorage.clear();
  }
  sessionStorage.removeItem(LAST_ACTIVE_KEY);
  sessionStorage.setItem(OWNER_KEY, staffId);
  sessionStorage.setItem(TOKEN_KEY, token);
  announce();
};

export const dropToken = () => {
  sessionStorage.removeItem(TOKEN_KEY);
  queryClient.clear();
  announce();
};

// Signing out erases the owner; a sign-in that expired or was revoked leaves it.
export const wasInterrupted = () => sessionStorage.getItem(OWNER_KEY) !== null;
