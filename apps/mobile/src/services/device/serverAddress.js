// Written into the bundle when it is built.
export const serverAddress = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(
  /\/+$/,
  '',
);
