import {deviceState} from '../../deviceState';

// Android can't read back a row larger than its cursor window.
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

export const disk = deviceState('disk', {
  items: new Map(),
  unreadable: false,
  full: false,
});

export const createAsyncStorage = () => ({
  getItem: async (key) => {
    const value = disk.items.get(key) ?? null;
    if (disk.unreadable || value?.length > CURSOR_WINDOW_BYTES) {
      throw new Error('Could not read the row');
    }
    return value;
  },
  setItem: async (key, value) => {
    if (disk.full || typeof value !== 'string') {
      throw new Error('Could not write the row');
    }
    disk.items.set(key, value);
  },
  removeMany: async (keys) => keys.forEach((key) => disk.items.delete(key)),
  getAllKeys: async () => [...disk.items.keys()],
});
