const BEYOND_ASCII = /[^\0-\x7f]/g;

// What Portuguese looks like when read in the wrong code page.
const MISREAD = new RegExp(
  [
    // A sign or letter that it does not use: "S«O", "Gonþalves".
    /[^\0-\x7fáàâãéêíóôõúüçñÁÀÂÃÉÊÍÓÔÕÚÜÇÑºª°²³½µ®™§´‘’“”–—•\u00a0]/,
    // An accent of the wrong case: "JosÈ", "LéCIA", "êRICA".
    /(?<=[a-z])[À-Ü]|(?<=[A-Z])[à-ü](?=[A-Z])|(?<=[A-Z]{2})[à-ü]/,
    /(?<!\p{L})([à-ü](?=[A-Z]{2})|[êçÇ])/u,
    // One out of place: "ÇI", "Ant™nio", "N§", "µGUA", "Fl vio".
    /[çÇ](?![aouAOUÀ-ü])|(?<=\p{L})([™“”–—•àÀ](?=\p{L})|[µ§])/u,
    /µ\p{L}{3}|(?<=\p{L})\u00a0(?=[a-z])/u,
  ]
    .map(({source}) => source)
    .join('|'),
  'gu',
);

// Real lists have a few foreign names, and slips of their own.
const TOLERATED_SHARE = 0.1;

export const hasWrongAccents = (pieces) => {
  let accents = 0;
  let misread = 0;
  for (const text of pieces) {
    accents += text.match(BEYOND_ASCII)?.length ?? 0;
    misread += text.match(MISREAD)?.length ?? 0;
  }
  return misread > accents * TOLERATED_SHARE;
};
