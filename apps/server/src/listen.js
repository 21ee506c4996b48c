import {assembleApp} from './app.js';

const RECONNECTING_SOCKETS = 4096;
const DRAIN_LIMIT_MS = 20_000;

// Serves `context` until the returned `stop` is called, which also closes it.
export const listen = async (context, prepare) => {
  const app = assembleApp(context);
  const {host, port} = context.settings;
  prepare?.(app);
  await app.listen({host, port, backlog: RECONNECTING_SOCKETS});
  await context.deadlines.start();
  return {
    app,
    port: app.server.address().port,
    stop: async () => {
      const cutOff = setTimeout(
        () => app.server.closeAllConnections(),
        DRAIN_LIMIT_MS,
      );
      await app.close();
      clearTimeout(cutOff);
      await context.close();
    },
  };
};
