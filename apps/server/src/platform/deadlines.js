import {batched} from './batch.js';

const SWEEP_EVERY_MS = 1000;

// Deadlines are columns. Each step applies those that have passed, and may run
// again, or in several processes at once, without harm.
export const createDeadlines = (clock, log) => {
  const steps = [];
  let timer;
  let sweeping;

  const runSteps = batched(async () => {
    for (const step of steps) {
      const now = clock.now();
      if (Math.abs(now - step.ranAt) >= step.everyMs) {
        step.ranAt = now;
        await step
          .apply(now)
          .catch((err) => log.error({err}, 'A deadline step failed'));
      }
    }
  });
  const sweep = () => (sweeping = runSteps());

  return {
    sweep,
    add: (apply, {everyMs = 0} = {}) => steps.push({apply, everyMs, ranAt: 0}),
    // A row that fails is tried again next time, and holds up no other.
    forEach: async (dueQuery, apply) => {
      for (const row of await dueQuery.execute()) {
        await apply(row).catch((err) =>
          log.error({err, id: row.id}, 'A deadline was not applied'),
        );
      }
    },
    start: () => {
      timer = setInterval(sweep, SWEEP_EVERY_MS);
      return sweep();
    },
    stop: async () => {
      clearInterval(timer);
      await sweeping;
    },
  };
};
