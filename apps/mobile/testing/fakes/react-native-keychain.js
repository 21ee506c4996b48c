import {deviceState} from '../deviceState';

export const keychain = deviceState('keychain', {
  items: new Map(),
  locked: false,
});

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'};

const refuseIfLocked = () => {
  if (keychain.locked) {
    throw new Error('User interaction is not allowed.');
  }
};

export const setGenericPassword = async (username, password, options) => {
  refuseIfLocked();
  if (!username || !password) {
    throw new Error('you passed empty or null username/password');
  }
  keychain.items.set(options.service, {username, password, ...options});
  return {service: options.service, storage: options.storage};
};

// An absent item is false, not null.
export const getGenericPassword = async ({service}) => {
  refuseIfLocked();
  return keychain.items.get(service) ?? false;
};

export const resetGenericPassword = async ({service}) => {
  refuseIfLocked();
  keychain.items.delete(service);
  return true;
};
