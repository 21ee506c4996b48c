import * as Keychain from 'react-native-keychain';

const serviceFor = (name) => ({service: `telehealth.${name}`});

// Null means that there is no such secret. A locked keychain rejects.
export const readSecret = async (name) => {
  const credentials = await Keychain.getGenericPassword(serviceFor(name));
  return credentials ? credentials.password : null;
};

// Readable on a locked phone, so that an alarm's Done and Snooze work there.
export const writeSecret = async (name, value) => {
  const saved = await Keychain.setGenericPassword(name, value, {
    ...serviceFor(name),
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!saved) {
    throw new Error('The keychain did not keep the secret');
  }
};

export const removeSecret = async (name) => {
  await Keychain.resetGenericPassword(serviceFor(name));
};
