import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const database = createAsyncStorage('telehealth');

// Unencrypted text. Anything personal goes through services/vault instead.
export const storage = {
  getItem: (key) => database.getItem(key),
  setItem: (key, text) => database.setItem(key, text),
  removeMany: (keys) => database.removeMany(keys),
  getAllKeys: () => database.getAllKeys(),
};
