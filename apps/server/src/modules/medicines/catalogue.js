import {setImmediate as nextTurn} from 'node:timers/promises';
import {CATALOGUE_CHANGED} from './announce.js';
import {allMedicines, findMedicine} from './queries.js';
import {createSearchIndex} from './search/index.js';

// After a change, searches wait this long for the new index. Past that, the old
// one answers until the new one is ready.
const PATIENCE_MS = 2000;
const EVERYTHING = null;

// Keeps this process's search index in step with the database.
export const openCatalogue = ({db, bus, log}) => {
  const pending = new Set([EVERYTHING]);
  let index;
  let updating;
  let worthWaitingFor;
  let closed = false;

  const rebuild = async () => {
    const medicines = [];
    for await (const batch of allMedicines(db)) {
      medicines.push(...batch);
      await nextTurn();
    }
    index = await createSearchIndex(medicines);
  };

  const takeIn = async (ids) => {
    for (const id of ids.includes(EVERYTHING) ? [EVERYTHING] : ids) {
      if (id === EVERYTHING || !index.replace(await findMedicine(db, id))) {
        return rebuild();
      }
    }
  };

  const drain = async () => {
    try {
      while (pending.size > 0 && !closed) {
        const ids = [...pending];
        pending.clear();
        await takeIn(ids);
      }
    } catch (err) {
      // The next search tries again.
      pending.add(EVERYTHING);
      log.warn({err}, 'The medicine index could not be updated');
    }
  };

  const update = () => {
    if (!updating) {
      updating = drain().then(() => {
        updating = null;
      });
      worthWaitingFor = new Promise((resolve) => {
        setTimeout(resolve, PATIENCE_MS).unref();
        updating.then(resolve);
      });
    }
  };

  const changed = (id) => {
    pending.add(id ?? EVERYTHING);
    update();
  };
  bus.on(CATALOGUE_CHANGED, changed);
  bus.on('gap', changed);
  update();

  return {
    current: async () => {
      if (pending.size > 0 || updating) {
        update();
        await (index ? worthWaitingFor : updating);
      }
      if (!index) {
        throw new Error('The medicine index has not been built');
      }
      return index;
    },
    close: async () => {
      closed = true;
      await updating;
    },
  };
};
