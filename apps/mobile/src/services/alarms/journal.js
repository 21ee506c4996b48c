import uuid from 'react-native-uuid';
import {storage} from '../device/storage';

// Presses of Done and Snooze wait here until the store has saved them. They
// hold only ids and times, unencrypted, so they can be written with no key.
const PREFIX = 'alarm-press/';

// On a full disk a press still counts for as long as the app runs.
const unwritten = new Map();

export const notePress = async (details) => {
  const press = {...details, id: uuid.v4()};
  await storage
    .setItem(PREFIX + press.id, JSON.stringify(press))
    .catch(() => unwritten.set(press.id, press));
};

export const readPresses = async () => {
  const keys = (await storage.getAllKeys()).filter((key) =>
    key.startsWith(PREFIX),
  );
  const stored = await Promise.all(
    keys.map(async (key) => JSON.parse(await storage.getItem(key))),
  );
  return [...stored, ...unwritten.values()];
};

export const forgetPresses = async (presses) => {
  if (presses.length > 0) {
    await storage.removeMany(presses.map(({id}) => PREFIX + id));
    presses.forEach(({id}) => unwritten.delete(id));
  }
};
