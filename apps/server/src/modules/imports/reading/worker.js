import {parentPort, workerData} from 'node:worker_threads';
import {Problem} from '@telehealth/rules/problems';
import {KINDS} from '../kinds/index.js';
import {readRecords} from './records.js';

// Small enough for the main thread to handle one in a few milliseconds.
const BATCH_ROWS = 500;

const {bytes, kind, options, progress} = workerData;

const {entries, problem, ...opening} = await readRecords(
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
  KINDS[kind],
  options,
  (share) => (progress[0] = share),
).catch((error) => ({
  // The ZIP and XML libraries throw plain errors at a damaged file.
  problem: error instanceof Problem ? error : new Problem('import_unreadable'),
}));
parentPort.postMessage({...opening, problem: problem?.toJSON()});

// Each message asks for one batch, and an empty batch is the last.
parentPort.on('message', () => {
  const batch = [];
  for (let next; batch.length < BATCH_ROWS && !(next = entries.next()).done;) {
    batch.push(next.value);
  }
  parentPort.postMessage(JSON.stringify(batch));
});
