import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'node:crypto';

export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

export const encrypt = (key, nonce, plain) => {
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  return Buffer.concat([
    cipher.update(plain),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
};

export const decrypt = (key, nonce, sealed) => {
  const decipher = createDecipheriv('aes-256-gcm', key, nonce, {
    authTagLength: TAG_BYTES,
  });
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(sealed.subarray(0, -TAG_BYTES)),
    decipher.final(),
  ]);
};

// Everything that is keyed by SECRET_KEY.
export const createSecrets = (secretKey) => {
  const keyFor = (purpose) =>
    createHmac('sha256', secretKey).update(purpose).digest();
  const fingerprint = (text) =>
    keyFor(`fingerprint ${text}`).toString('base64url');
  return {
    keyFor,
    fingerprint,
    // Tells one key from another without giving it away.
    keyCheck: fingerprint('installation'),
    seal: (text) => {
      const nonce = randomBytes(NONCE_BYTES);
      return Buffer.concat([
        nonce,
        encrypt(keyFor('column'), nonce, text),
      ]).toString('base64');
    },
    unseal: (sealed) => {
      const bytes = Buffer.from(sealed, 'base64');
      return decrypt(
        keyFor('column'),
        bytes.subarray(0, NONCE_BYTES),
        bytes.subarray(NONCE_BYTES),
      ).toString();
    },
  };
};
