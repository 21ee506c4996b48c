// What the phone itself holds outlives jest.resetModules(), as it outlives a restart.
export const deviceState = (name, initial) => {
  globalThis.fakeDevice ??= {};
  return (globalThis.fakeDevice[name] ??= initial);
};
