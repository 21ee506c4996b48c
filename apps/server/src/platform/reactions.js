// Lets one module act on another's change, inside the same transaction, without
// the first knowing of it.
export const createReactions = () => {
  const byName = new Map();
  return {
    on: (name, react) => byName.set(name, [...(byName.get(name) ?? []), react]),
    run: async (name, ...args) => {
      const results = [];
      for (const react of byName.get(name) ?? []) {
        results.push(await react(...args));
      }
      return results;
    },
  };
};
