import {sql} from 'kysely';
import {allow} from '../../http/route.js';

export default async (app, {context}) => {
  const {phoneNumber, minimumAppVersion, storeUrls, demo} = context.settings;

  app.get('/healthz', allow('anyone', 'Answers 200 when ready'), (_, reply) =>
    sql`select 1`.execute(context.db).then(
      () => ({status: 'ready'}),
      () =>
        reply
          .code(503)
          .send({code: 'not_ready', message: 'The database is unreachable'}),
    ),
  );

  app.get(
    '/api/config',
    allow('anyone', 'The 24h number, and when and where to update the app'),
    async () => ({phoneNumber, minimumAppVersion, storeUrls, demo}),
  );

  app.get('/api/openapi.json', allow('anyone', 'This document'), async () =>
    app.swagger(),
  );
};
