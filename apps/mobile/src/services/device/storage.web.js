const PREFIX = 'storage:';

export const storage = {
  getItem: async (key) => localStorage.getItem(PREFIX + key),
  setItem: async (key, text) => localStorage.setItem(PREFIX + key, text),
  removeMany: async (keys) =>
    keys.forEach((key) => localStorage.removeItem(PREFIX + key)),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => key.slice(PREFIX.length)),
};
