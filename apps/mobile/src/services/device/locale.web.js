export const preferredLanguages = () =>
  navigator.languages.map((tag) => tag.split('-')[0]);

export const currentTimeZone = () =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;
