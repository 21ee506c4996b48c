// A browser has no map without a hosted service, so the locator draws its own.
export const hasStreetMap = () => false;
export const StreetMap = null;
