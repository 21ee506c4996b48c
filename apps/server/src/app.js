import path from 'node:path';
import autoload from '@fastify/autoload';
import multipart from '@fastify/multipart';
import {MINUTE} from '@telehealth/rules/dates';
import {Problem} from '@telehealth/rules/problems';
import Fastify, {LogController} from 'fastify';
import {answerError, validateWithZod} from './http/errors.js';
import {guardRoutes} from './http/guard.js';
import {addHeaders, allowEmptyBodies} from './http/headers.js';
import {serveMetrics} from './http/metrics.js';
import {describeApi} from './http/openapi.js';
import {servePages} from './http/pages.js';
import {serveSockets} from './socket/serve.js';

const MAX_BODY_BYTES = 128 * 1024;

// Assembles the app without listening. Each `routes.js` or `…Routes.js` under
// modules/ adds its routes, socket events and deadline steps.
export const assembleApp = (context) => {
  const app = Fastify({
    loggerInstance: context.log,
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: answerError,
    trustProxy: context.settings.trustedProxies,
    // Long enough for a 100 MB upload; a client that stalls does not stay for ever.
    requestTimeout: 15 * MINUTE,
  });
  app.setValidatorCompiler(validateWithZod);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) =>
    answerError(new Problem('not_found'), request, reply),
  );
  addHeaders(app, context.clock);
  allowEmptyBodies(app);

  const sockets = serveSockets(app.server, context);
  app.addHook('preClose', sockets.drain);
  if (context.settings.metricsPort) {
    serveMetrics(app, context, sockets);
  }

  describeApi(app);
  app.register(multipart);
  app.register(servePages, context.settings);
  app.register(async (api) => {
    guardRoutes(api, context);
    await api.register(autoload, {
      dir: path.join(import.meta.dirname, 'modules'),
      dirNameRoutePrefix: false,
      matchFilter: /routes\.js$/i,
      indexPattern: /^$/,
      forceESM: true,
      options: {context},
    });
  });

  return app;
};
