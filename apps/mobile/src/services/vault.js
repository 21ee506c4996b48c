import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {
  bytesToUtf8,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';
import {fromByteArray, toByteArray} from 'base64-js';
import {readSecret, removeSecret, writeSecret} from './device/keychain';
import {storage} from './device/storage';

const KEY_BYTES = 32;
const cipher = managedNonce(xchacha20poly1305);

// JSON values, encrypted under a random key that lives in the keychain. A value
// that exists but can't be read rejects: it never passes for an absent one.
const createVault = (name) => {
  const prefix = `${name}/`;
  const secretName = `${name}-key`;
  let key = null;
  let turn = Promise.resolve();

  const inTurn =
    (job) =>
    (...args) => {
      const result = turn.then(() => job(...args));
      turn = result.catch(() => {});
      return result;
    };

  const storedKeys = async () =>
    (await storage.getAllKeys()).filter((stored) => stored.startsWith(prefix));

  // A key is made only for an empty vault. That also replaces the key which an
  // earlier install left in the iOS keychain.
  const findKey = async () => {
    if ((await storedKeys()).length === 0) {
      const fresh = randomBytes(KEY_BYTES);
      await writeSecret(secretName, fromByteArray(fresh));
      return fresh;
    }
    const secret = await readSecret(secretName);
    if (!secret) {
      throw new Error(`The key of the ${name} vault is missing`);
    }
    return toByteArray(secret);
  };

  const cipherFor = async (item) => {
    key ??= await findKey();
    return cipher(key, utf8ToBytes(item));
  };

  return {
    getItem: inTurn(async (item) => {
      const sealed = await storage.getItem(prefix + item);
      if (sealed === null) {
        return null;
      }
      const bytes = (await cipherFor(item)).decrypt(toByteArray(sealed));
      return JSON.parse(bytesToUtf8(bytes));
    }),
    setItem: inTurn(async (item, value) => {
      const bytes = utf8ToBytes(JSON.stringify(value));
      const sealed = (await cipherFor(item)).encrypt(bytes);
      await storage.setItem(prefix + item, fromByteArray(sealed));
    }),
    removeItem: inTurn((item) => storage.removeMany([prefix + item])),
    getAllKeys: inTurn(async () =>
      (await storedKeys()).map((stored) => stored.slice(prefix.length)),
    ),
    clear: inTurn(async () => {
      await storage.removeMany(await storedKeys());
      key = null;
      await removeSecret(secretName);
    }),
  };
};

export const accountVault = createVault('account');
export const alarmsVault = createVault('alarms');
