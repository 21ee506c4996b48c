export const createEmitter = () => {
  const listeners = new Map();
  return {
    // Returns the function that stops listening.
    on: (event, listener) => {
      listeners.set(event, (listeners.get(event) ?? new Set()).add(listener));
      return () => {
        listeners.get(event).delete(listener);
      };
    },
    emit: (event, data) =>
      [...(listeners.get(event) ?? [])].forEach((listener) => listener(data)),
  };
};

// Returns [view, update]. The view suits React's useSyncExternalStore, and an
// update that changes nothing tells no one.
export const createObservable = (initial) => {
  const {on, emit} = createEmitter();
  let state = initial;
  const update = (changes) => {
    if (Object.keys(changes).some((key) => changes[key] !== state[key])) {
      state = {...state, ...changes};
      emit('change', state);
    }
  };
  return [
    {getState: () => state, subscribe: (listener) => on('change', listener)},
    update,
  ];
};

// For requests whose loss is harmless, because a later one says the same.
export const ignoreFailure = () => {};
