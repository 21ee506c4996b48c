import {assembleApp} from './app.js';

// Serves `context` until the returned `stop` is called, which also closes it.
export const listen = async (context, prepare) => {
  const app = assembleApp(context);
  const {host, port} = context.settings;
  prepare?.(app);
  await app.listen({host, port});
  await context.deadlines.start();
  return {
    app,
    port: app.server.address().port,
    stop: async () => {
      await app.close();
      await context.close();
    },
  };
};
