// For comparing and searching: no accents, case or stray spaces.
export const fold = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

export const digitsOf = (text) => text.replace(/\D/g, '');
