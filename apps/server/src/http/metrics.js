import {once} from 'node:events';
import {createServer} from 'node:http';
import {ROLES_BY_KIND} from '@telehealth/rules/access';
import {Gauge, Histogram, Registry, collectDefaultMetrics} from 'prom-client';
import {readQueueLevels} from '../modules/desk/levels.js';

const LATENCY_BUCKETS = [0.005, 0.025, 0.1, 0.25, 1, 5];
const WAIT_BUCKETS = [15, 30, 60, 120, 300, 600, 900];

// Prometheus metrics, on a port of their own that the public proxy never sees.
export const serveMetrics = (app, context, sockets) => {
  const registry = new Registry();
  const metric = (Kind, name, help, labelNames, more) =>
    new Kind({
      name: `telehealth_${name}`,
      help,
      labelNames,
      registers: [registry],
      ...more,
    });
  collectDefaultMetrics({register: registry});

  const open = metric(Gauge, 'sockets', 'Sockets open to this process', []);
  const onDuty = metric(
    Gauge,
    'staff_on_duty',
    'Professionals on duty and connected',
    ['kind'],
  );
  const waiting = metric(
    Gauge,
    'queue_length',
    'Chats, calls and call-backs waiting',
    ['kind', 'channel'],
  );
  const oldest = metric(
    Gauge,
    'queue_oldest_seconds',
    'The longest present wait',
    ['kind', 'channel'],
  );
  const waits = metric(
    Histogram,
    'call_wait_seconds',
    'Time from request to acceptance',
    ['kind'],
    {buckets: WAIT_BUCKETS},
  );
  const latency = metric(
    Histogram,
    'request_seconds',
    'Time to answer a route or socket event',
    ['name', 'status'],
    {buckets: LATENCY_BUCKETS},
  );

  app.addHook('onResponse', (request, reply, done) => {
    const name = `${request.method} ${request.routeOptions.url ?? 'unknown'}`;
    latency.observe({name, status: reply.statusCode}, reply.elapsedTime / 1000);
    done();
  });
  context.reactions.on('socket.answered', (name, status, ms) =>
    latency.observe({name, status}, ms / 1000),
  );
  context.reactions.on(
    'call.moved',
    ({clock}, {kind, createdAt}, moveName) =>
      moveName === 'accept' &&
      waits.observe({kind}, (clock.now() - createdAt) / 1000),
  );

  const scrape = async () => {
    open.set(sockets.count());
    for (const kind of Object.keys(ROLES_BY_KIND)) {
      const levels = await readQueueLevels(context, kind);
      onDuty.set({kind}, levels.onDuty);
      for (const [channel, {count, since}] of Object.entries(levels.waiting)) {
        waiting.set({kind, channel}, count);
        oldest.set(
          {kind, channel},
          since ? (context.clock.now() - since) / 1000 : 0,
        );
      }
    }
    return registry.metrics();
  };

  const server = createServer((_, response) =>
    scrape().then(
      (text) =>
        response
          .writeHead(200, {'content-type': registry.contentType})
          .end(text),
      () => response.writeHead(503).end('The database is unreachable\n'),
    ),
  );
  const {metricsPort, metricsHost} = context.settings;
  app.addHook('onReady', async () => {
    await once(server.listen(metricsPort, metricsHost), 'listening');
  });
  app.addHook('onClose', async () => server.close().closeAllConnections());
};
