// The native projects link the fonts, so they are there before any code runs.
export const loadFonts = () => {};
