// A browser has no keychain. The preview holds only fictional data.
const keyFor = (name) => `keychain:${name}`;

export const readSecret = async (name) => localStorage.getItem(keyFor(name));
export const writeSecret = async (name, value) =>
  localStorage.setItem(keyFor(name), value);
export const removeSecret = async (name) =>
  localStorage.removeItem(keyFor(name));
