import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {createApi} from '@telehealth/client/api';
import {openContext} from '../src/context.js';
import {demoEmail} from '../src/demo/people.js';
import {seedDemo} from '../src/demo/seed.js';
import {asDemo} from '../src/demo/settings.js';
import {listen} from '../src/listen.js';
import {issueToken} from '../src/modules/accounts/actors.js';
import {loginsNamed} from '../src/modules/accounts/logins.js';
import {createLog} from '../src/platform/log.js';
import {readSettings} from '../src/settings.js';
import {borrowDatabase} from './lentDatabase.js';
import {personWith} from './person.js';

// Runs with real time, or stands still at `frozenAt`; either way it can be moved.
const movableClock = (frozenAt) => {
  const base = frozenAt ? () => +new Date(frozenAt) : Date.now;
  let offset = 0;
  return {
    now: () => new Date(base() + offset),
    set: (instant) => (offset = new Date(instant) - base()),
  };
};

// The real server on a throwaway database, with the demo's data, a movable
// clock and a switch to fail or delay.
export const startStandIn = async ({now, env} = {}) => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'telehealth-'));
  const storage = await borrowDatabase();
  const settings = asDemo(
    readSettings({
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: storage.url,
      ...env,
    }),
  );
  const clock = movableClock(now);
  const faults = {failing: false, delayMs: 0};
  const mail = [];
  const logged = [];
  const log = createLog('info', {write: (line) => logged.push(line)});
  const mailer = settings.smtpUrl
    ? undefined
    : {send: async (message) => mail.push(message)};

  const injectFaults = (app) =>
    app.addHook('onRequest', async (request, reply) => {
      if (
        request.url.startsWith('/api/') &&
        (faults.failing || faults.delayMs)
      ) {
        await sleep(faults.delayMs);
        return faults.failing ? reply.code(502).send('Bad gateway') : undefined;
      }
    });

  const boot = async (port) => {
    const context = await openContext(
      {...settings, port},
      {clock, log, mailer, database: storage.database},
    );
    await seedDemo(context);
    const {stop, ...server} = await listen(context, injectFaults);
    const halt = () => {
      const stopped = stop();
      server.app.server.closeAllConnections();
      return stopped;
    };
    return {...server, context, halt, url: `http://127.0.0.1:${server.port}`};
  };

  const twins = [];
  const standIn = {
    ...(await boot(0)),
    clock,
    faults,
    mail,
    logged,
    // Signs in a key of demo/people.js ('member', 'nurse'…), a CPF or an e-mail.
    as: async (who, url = standIn.url) => {
      const [login] = await loginsNamed(
        standIn.context.db,
        /^[a-z]\w*$/.test(who) ? demoEmail(who) : who,
      );
      return personWith(url, (await issueToken(standIn.context, login)).token);
    },
    // Each of these moves the clock, then applies the deadlines that have passed.
    travelTo: (instant) => {
      clock.set(instant);
      return standIn.context.deadlines.sweep();
    },
    advance: (ms) => standIn.travelTo(+clock.now() + ms),
    setStatus: async ({id}, status) => {
      const {db, actors} = standIn.context;
      await db
        .updateTable('members')
        .set({status})
        .where('id', '=', id)
        .execute();
      actors.changed([id]);
    },
    restart: async (whileDown) => {
      await standIn.halt();
      await whileDown?.();
      Object.assign(standIn, await boot(standIn.port));
    },
    // A second server on the same PostgreSQL and files.
    startTwin: async () => twins[twins.push(await boot(0)) - 1],
    stop: async () => {
      await Promise.all([standIn, ...twins].map((server) => server.halt()));
      await storage.giveBack();
      await rm(dataDir, {recursive: true, force: true});
    },
  };
  standIn.anonymous = createApi({baseUrl: standIn.url, getToken: () => null});
  return standIn;
};

// A stand-in that ends with the node:test test `t`.
export const standInFor = async (t, options) => {
  const standIn = await startStandIn(options);
  t.after(standIn.stop);
  return standIn;
};
