import {listen} from '../listen.js';
import {OperatorError} from '../settings.js';

export const runUntilStopped = async (context) => {
  const server = await listen(context).catch(async (error) => {
    await context.close();
    throw error.code === 'EADDRINUSE'
      ? new OperatorError(
          `Port ${context.settings.port} is in use. Set PORT to another.`,
        )
      : error;
  });
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(
      signal,
      () => (stopping ??= server.stop().then(() => process.exit(0))),
    );
  }
  return server;
};
