import {on} from 'node:events';
import {Worker} from 'node:worker_threads';
import {Problem} from '@telehealth/rules/problems';

const HEAP_LIMITS = {maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 12};

// Reads a file in a thread of its own, which takes over `bytes`. `open` gives
// {layout, total, problem}; `batches` then gives the rows, one batch ahead.
export const startReader = (bytes, kind, options) => {
  const progress = new Float64Array(new SharedArrayBuffer(8));
  const worker = new Worker(new URL('reading/worker.js', import.meta.url), {
    workerData: {bytes, kind, options, progress},
    // A small Buffer shares its memory with others, and is copied instead.
    transferList:
      bytes.length === bytes.buffer.byteLength ? [bytes.buffer] : [],
    resourceLimits: HEAP_LIMITS,
    execArgv: [],
  });
  const messages = on(worker, 'message');
  const receive = () =>
    messages.next().then(
      ({value}) => value[0],
      (error) => {
        throw error.code === 'ERR_WORKER_OUT_OF_MEMORY'
          ? new Problem('import_too_heavy')
          : error;
      },
    );

  return {
    open: receive,
    progress: () => progress[0],
    stop: () => worker.terminate(),
    batches: async function* () {
      worker.postMessage(null);
      for (let batch; (batch = JSON.parse(await receive())).length > 0;) {
        worker.postMessage(null);
        yield batch;
      }
    },
  };
};
