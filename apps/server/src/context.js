import {migrate} from './database/migrate.js';
import {openDatabase} from './database/open.js';
import {createActors} from './modules/accounts/actors.js';
import {openBus} from './platform/bus.js';
import {createDeadlines} from './platform/deadlines.js';
import {createFileStore, filesFolder} from './platform/fileStore.js';
import {createLog} from './platform/log.js';
import {createMailer} from './platform/mailer.js';
import {createSecrets} from './platform/secrets.js';
import {careReactions} from './reactions.js';
import {createHub} from './socket/hub.js';

// Everything a service function needs, passed to it as its first argument.
// Tests give their own `clock`, `mailer`, `log` or `database`.
export const openContext = async (settings, parts = {}) => {
  const {
    clock = {now: () => new Date()},
    log = createLog(settings.logLevel),
    mailer = createMailer(settings),
    database = await openDatabase(settings),
  } = parts;
  const {db} = database;
  await migrate(db);
  const bus = await openBus(settings, db, log);
  const secrets = createSecrets(settings.secretKey);
  const deadlines = createDeadlines(clock, log);
  return {
    settings,
    clock,
    log,
    mailer,
    db,
    bus,
    secrets,
    deadlines,
    files: createFileStore(filesFolder(settings), secrets),
    hub: createHub(bus),
    actors: createActors({db, bus, clock}),
    reactions: careReactions(),
    close: async () => {
      await deadlines.stop();
      await bus.close();
      await database.close();
    },
  };
};
