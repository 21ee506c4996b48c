import assert from 'node:assert/strict';
import {test} from 'node:test';
import Fastify from 'fastify';
import WebSocket from 'ws';
import {openSocket} from '../testing/person.js';
import {standInFor} from '../testing/standIn.js';
import {call, describeSurface, tokenFor} from '../testing/surface.js';
import {guardRoutes} from './http/guard.js';
import {createHub} from './socket/hub.js';

const ACTIVE = ['member', 'member3'];
const MEMBERS = [...ACTIVE, 'suspended'];
const CLINICAL = ['nurse', 'doctor', 'psychologist'];
const STAFF = [...CLINICAL, 'editor', 'admin'];
const EVERYONE = ['nobody', 'counter', ...MEMBERS, ...STAFF];

// Who passes each rule, written out here apart from the policy.
const ADMITTED = {
  anyone: EVERYONE,
  signedIn: [...MEMBERS, ...STAFF],
  member: MEMBERS,
  activeMember: ACTIVE,
  memberOrClinical: [...MEMBERS, ...CLINICAL],
  activeMemberOrClinical: [...ACTIVE, ...CLINICAL],
  memberOrPsychologist: [...MEMBERS, 'psychologist'],
  activeMemberOrPsychologist: [...ACTIVE, 'psychologist'],
  staff: STAFF,
  clinical: CLINICAL,
  clinicalOrAdmin: [...CLINICAL, 'admin'],
  psychologist: ['psychologist'],
  editor: ['editor'],
  admin: ['admin'],
  counter: ['counter'],
  priceReader: ['counter', ...MEMBERS, ...STAFF],
};
const TURNED_AWAY = ['not_signed_in', 'forbidden', 'membership_inactive'];
const HEALTH_PATHS =
  /threads|calls|queue|contacts|record|entries|documents|sessions|psychology|purchases|saved-medicines|me\/export/;
const OWNED_PATHS =
  /^\/api\/(threads|calls|contacts|entries|documents|sessions|members)\/\{id\}/;

test('a route or event with no access rule cannot be added', () => {
  const app = Fastify();
  guardRoutes(app, {});
  assert.throws(
    () => app.get('/forgotten', () => 'secret'),
    /declares no access rule/,
  );
  assert.throws(
    () => createHub({on() {}}).handle('forgotten', {}, () => {}),
    /declares no access rule/,
  );
});

test('the access matrix', async (t) => {
  const server = await standInFor(t);
  const {routes, events} = await describeSurface(server);
  const strangers = ['member3', 'suspended'];

  await t.test('only these are open to anyone', () => {
    const open = [...routes, ...events]
      .filter(({access}) => access === 'anyone')
      .map(({name}) => name);
    assert.deepEqual(open.sort(), [
      'GET /api/config',
      'GET /api/news/media/{id}',
      'GET /api/openapi.json',
      'GET /healthz',
      'POST /api/auth/first-access',
      'POST /api/auth/forgot-password',
      'POST /api/auth/reset-password',
      'POST /api/auth/sign-in',
      'hello',
    ]);
  });

  await t.test(
    'no health route admits an editor, an administrator or a counter',
    () => {
      const leaks = routes.filter(
        ({template, access}) =>
          HEALTH_PATHS.test(template) &&
          ['editor', 'admin', 'counter'].some((who) =>
            ADMITTED[access].includes(who),
          ),
      );
      assert.deepEqual(
        leaks.map(({name}) => name),
        [],
      );
    },
  );

  await t.test(
    'each socket event admits whom its rule names, and only the owner reaches a thread or call',
    async () => {
      for (const who of EVERYONE) {
        const socket = await openSocket(
          server.url,
          await tokenFor(server, who),
        );
        for (const {name, access, data} of events.filter(
          (event) => event.name !== 'hello',
        )) {
          const code = await socket.ask(name, data).then(
            () => 'ok',
            (problem) => problem.code,
          );
          const admitted = ADMITTED[access].includes(who);
          assert.equal(
            TURNED_AWAY.includes(code),
            !admitted,
            `${name} as ${who}: ${code}`,
          );
          if (admitted && name !== 'ping' && MEMBERS.includes(who)) {
            assert.equal(
              code,
              who === 'member' ? 'ok' : 'not_found',
              `${name} as ${who}`,
            );
          }
        }
      }
    },
  );

  await t.test(
    'ASVS 8.2.2: what belongs to one member is not found by another',
    async () => {
      for (const route of routes.filter(({template}) =>
        OWNED_PATHS.test(template),
      )) {
        for (const who of strangers.filter((stranger) =>
          ADMITTED[route.access].includes(stranger),
        )) {
          assert.equal(
            (await call(server, await tokenFor(server, who), route)).code,
            'not_found',
            `${route.name} as ${who}`,
          );
        }
        if (
          route.method === 'GET' &&
          ADMITTED[route.access].includes('member')
        ) {
          assert.equal(
            (await call(server, await tokenFor(server, 'member'), route)).code,
            'ok',
            `${route.name} as its owner`,
          );
        }
      }
    },
  );

  await t.test(
    'each route admits whom its rule names, and no one else',
    async () => {
      const tokens = await Promise.all(
        EVERYONE.map((who) => tokenFor(server, who)),
      );
      const endsSignIn = ({template}) => Number(/sign-out/.test(template));
      for (const route of routes.toSorted(
        (a, b) => endsSignIn(a) - endsSignIn(b),
      )) {
        // An id that is no id gets past the guard and no further, so nothing changes.
        const harmless = {
          ...route,
          path: route.template,
          body: route.body && [],
        };
        for (const [index, who] of EVERYONE.entries()) {
          const {code} = await call(server, tokens[index], harmless);
          assert.equal(
            TURNED_AWAY.includes(code),
            !ADMITTED[route.access].includes(who),
            `${route.name} as ${who}: ${code}`,
          );
        }
      }
    },
  );
});

test('ASVS 4.4.2 and 14.2.1: another site cannot open a socket, and a token in a URL is no token', async (t) => {
  const server = await standInFor(t);
  const foreign = new WebSocket(`${server.url}/api/socket`, {
    origin: 'https://elsewhere.example',
  });
  assert.match(
    (await new Promise((resolve) => foreign.on('error', resolve))).message,
    /401/,
  );
  const {token} = await server.as('member');
  assert.equal(
    (await fetch(`${server.url}/api/me?token=${token}&access_token=${token}`))
      .status,
    401,
  );
});
