import {queryClient} from './queryClient.js';

// sessionStorage: a sign-in survives a reload, but not the tab, on a shared computer.
const TOKEN_KEY = 'token';
const watchers = new Set();

export const getToken = () => sessionStorage.getItem(TOKEN_KEY);

export const watchToken = (watcher) => {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
};

const announce = () => watchers.forEach((watcher) => watcher());

export const keepToken = (token) => {
  sessionStorage.setItem(TOKEN_KEY, token);
  announce();
};

export const dropToken = () => {
  sessionStorage.removeItem(TOKEN_KEY);
  queryClient.clear();
  announce();
};
