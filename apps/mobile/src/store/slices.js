import {storage} from '../services/device/storage';
import {accountVault, alarmsVault} from '../services/vault';
import * as account from './account';
import * as alarms from './alarms';
import * as call from './call';
import * as chat from './chat';
import * as documents from './documents';
import * as medicines from './medicines';
import * as preferences from './preferences';

const unencrypted = {
  getItem: async (key) => JSON.parse(await storage.getItem(key)),
  setItem: (key, value) => storage.setItem(key, JSON.stringify(value)),
};

// A slice's module exports its reducer by default. It may also export
// `persistence`: redux-persist's `whitelist`, `blacklist`, `version`, `migrate`.
// `personal` slices are reset when the account's data is wiped.
export const SLICES = {
  account: {module: account, storage: accountVault, personal: true},
  chat: {module: chat, storage: accountVault, personal: true},
  documents: {module: documents, storage: accountVault, personal: true},
  medicines: {module: medicines, storage: accountVault, personal: true},
  call: {module: call, personal: true},
  alarms: {module: alarms, storage: alarmsVault},
  preferences: {module: preferences, storage: unencrypted},
};
