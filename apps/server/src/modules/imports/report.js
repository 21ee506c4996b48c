const EXAMPLES = 50;

// Counts what an import does, and keeps examples and the first `maxErrors` errors.
export const createReport = (kind, maxErrors) => {
  const result = {
    created: 0,
    updated: 0,
    unchanged: 0,
    skipped: 0,
    errorCount: 0,
    errors: [],
    changedFields: {},
    creations: [],
    updates: [],
  };
  return {
    result,
    count: (outcome) => result[outcome]++,
    error: (error) =>
      result.errorCount++ < maxErrors && result.errors.push(error),
    created: (row, values) =>
      result.created++ < EXAMPLES &&
      result.creations.push({row, label: kind.labelOf(values), values}),
    updated: (row, stored, changes) => {
      result.updated++;
      const counts = Object.keys(changes).map(
        (field) =>
          (result.changedFields[field] =
            (result.changedFields[field] ?? 0) + 1),
      );
      // Each field gets its examples, so a few prices show among many new dates.
      if (Math.min(...counts) <= EXAMPLES) {
        result.updates.push({row, label: kind.labelOf(stored), changes});
      }
    },
  };
};
