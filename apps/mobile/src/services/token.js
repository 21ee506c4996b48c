import {createSignal} from '../utils/signal';
import {readSecret, removeSecret, writeSecret} from './device/keychain';

const SECRET = 'token';

export const token = createSignal(null);

export const loadToken = async () => token.set(await readSecret(SECRET));

export const keepToken = async (value) => {
  await writeSecret(SECRET, value);
  token.set(value);
};

// Ends the sign-in on this phone, and leaves the account's data where it is.
export const dropToken = () => {
  token.set(null);
  return removeSecret(SECRET);
};
