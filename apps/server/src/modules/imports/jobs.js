import {HOUR, MINUTE} from '@telehealth/rules/dates';
import {Problem} from '@telehealth/rules/problems';
import pLimit from 'p-limit';
import {notFound} from '../../database/errors.js';
import {excerpt} from './reading/cells.js';
import {startImport} from './service.js';

const REPORT_EVERY_MS = 400;
const SILENT_FOR_MS = MINUTE;
const KEPT_FOR_MS = 6 * HOUR;
const MAX_ERRORS = 5000;
const RUNNING = ['previewing', 'applying'];
const SHOWN = [
  'id',
  'kind',
  'filename',
  'state',
  'revision',
  'options',
  'progress',
  'layout',
  'result',
  'problem',
];

// Into one buffer, since joining pieces would hold the file three times over.
const readWhole = async (files, id) => {
  const bytes = Buffer.allocUnsafeSlow(await files.sizeOf(id));
  let at = 0;
  for await (const chunk of files.stream(id)) {
    at += chunk.copy(bytes, at);
  }
  return bytes;
};

// The console's imports. The file and the state are stored, so that any server
// process can take the next step. Each step has a new `revision`, and a process
// that is still working on an older one gives up.
export const createJobs = (context) => {
  const {db, clock, files, log} = context;
  // One file at a time bounds the memory that a process needs.
  const inTurn = pLimit(1);
  const running = new Map();

  const update = ({id, revision}, values, trx = db) =>
    trx
      .updateTable('imports')
      .set({...values, seenAt: clock.now()})
      .where('id', '=', id)
      .where('revision', '=', revision)
      .where('state', 'in', RUNNING)
      .returning('id')
      .executeTakeFirst();

  const work = async (job, actor, skipBadRows, stop) => {
    let started;
    let reporting;
    const reportProgress = async () => {
      const progress = started?.progress() ?? {step: 'waiting', share: 0};
      if (!(await update(job, {progress}))) {
        stop.abort(new Problem('import_interrupted'));
      }
    };
    const timer = setInterval(() => {
      reporting ??= reportProgress()
        .catch((err) => log.warn({err}, 'An import’s progress was not saved'))
        .finally(() => (reporting = null));
    }, REPORT_EVERY_MS);

    const outcome = await inTurn(async () => {
      stop.signal.throwIfAborted();
      started = startImport(context, {
        ...job,
        actor,
        skipBadRows,
        bytes: await readWhole(files, job.fileId),
        apply: job.state === 'applying',
        maxErrors: MAX_ERRORS,
        signal: stop.signal,
        // In the same transaction, so "applied" is true whatever crashes.
        beforeCommit: async (trx, result) => {
          if (!(await update(job, {state: 'applied', result}, trx))) {
            throw new Problem('import_interrupted');
          }
        },
      });
      return started.finished;
    }).catch((err) => {
      if (!stop.signal.aborted) {
        log.error({err}, 'An import failed');
      }
      return {result: null, problem: new Problem('import_interrupted')};
    });
    clearInterval(timer);
    await reporting;
    if (job.state === 'applying' && !outcome.problem) {
      await files.remove(job.fileId);
    } else {
      await update(job, {
        ...outcome,
        problem: outcome.problem?.toJSON() ?? null,
        state: 'previewed',
      });
    }
  };

  const launch = (job, actor, skipBadRows) => {
    const stop = new AbortController();
    running.set(
      stop,
      work(job, actor, skipBadRows, stop)
        .catch((err) => log.error({err}, 'An import’s outcome was not saved'))
        .finally(() => running.delete(stop)),
    );
    return Object.fromEntries(SHOWN.map((field) => [field, job[field]]));
  };

  const ownedBy = (actor, id) => (eb) => eb.and({id, staffId: actor.id});

  const find = (actor, id) =>
    db
      .selectFrom('imports')
      .select(SHOWN)
      .where(ownedBy(actor, id))
      .executeTakeFirstOrThrow(notFound);

  const advance = async (actor, id, values, condition) => {
    const job = await db
      .updateTable('imports')
      .set((eb) => ({
        ...values,
        revision: eb('revision', '+', 1),
        progress: null,
        problem: null,
        seenAt: clock.now(),
      }))
      .where(ownedBy(actor, id))
      .where(condition)
      .returningAll()
      .executeTakeFirst();
    if (!job) {
      await find(actor, id);
      throw new Problem('import_out_of_turn');
    }
    return job;
  };

  const remove = async (condition) => {
    const removed = await db
      .deleteFrom('imports')
      .where(condition)
      .returning('fileId')
      .execute();
    await Promise.all(removed.map(({fileId}) => files.remove(fileId)));
  };

  return {
    find,
    upload: async (actor, kind, {filename, chunks}) => {
      const fileId = await files.save(chunks);
      const job = await db
        .insertInto('imports')
        .values({
          staffId: actor.id,
          kind,
          filename: excerpt(filename),
          fileId,
          state: 'previewing',
          options: {columns: {}},
          seenAt: clock.now(),
        })
        .returningAll()
        .executeTakeFirst();
      return launch(job, actor);
    },
    preview: async (actor, id, options) =>
      launch(
        await advance(
          actor,
          id,
          {state: 'previewing', options, result: null},
          (eb) => eb('state', 'in', ['previewing', 'previewed']),
        ),
        actor,
      ),
    // Applies the preview of that revision, with the options that it had.
    apply: async (actor, id, {revision, skipBadRows}) =>
      launch(
        await advance(actor, id, {state: 'applying'}, (eb) =>
          eb.and({state: 'previewed', revision}).and('result', 'is not', null),
        ),
        actor,
        skipBadRows,
      ),
    discard: (actor, id) => remove(ownedBy(actor, id)),

    // Ends the imports of a process that died, and forgets old files.
    sweep: async (now) => {
      await db
        .updateTable('imports')
        .set({
          state: 'previewed',
          result: null,
          problem: new Problem('import_interrupted').toJSON(),
        })
        .where('state', 'in', RUNNING)
        .where('seenAt', '<', new Date(now - SILENT_FOR_MS))
        .execute();
      await remove((eb) => eb('seenAt', '<', new Date(now - KEPT_FOR_MS)));
    },
    stop: () => {
      running
        .keys()
        .forEach((stop) => stop.abort(new Problem('import_interrupted')));
      return Promise.all(running.values());
    },
  };
};
