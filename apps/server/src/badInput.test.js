import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {refusalFor} from '@telehealth/rules/access';
import * as fc from 'fast-check';
import sharp from 'sharp';
import {openSocket} from '../testing/person.js';
import {standInFor} from '../testing/standIn.js';
import {
  HEALTH_MARKER,
  call,
  describeSurface,
  tokenFor,
} from '../testing/surface.js';

const LONG = process.env.FAULTS === 'long';
const SEED = Number(process.env.SEED ?? 1);

const AWKWARD = [
  null,
  `${HEALTH_MARKER}\0`,
  '\ud800',
  `'"\\%_&|!:*(${HEALTH_MARKER}`,
  2 ** 31,
  1e21,
  -1,
  '0000-00-00T00:00:00Z',
  randomUUID(),
  ['\0'],
];
const badValues = async (index) => [
  ...AWKWARD,
  ...(await fc.sample(fc.jsonValue({maxDepth: 2, stringUnit: 'binary'}), {
    seed: SEED + index,
    numRuns: LONG ? 40 : 1,
  })),
];

const actorFor = (access) =>
  ['nurse', 'psychologist', 'editor', 'admin', 'counter'].find(
    (role) => !refusalFor(access, {role}),
  ) ?? 'member';

const variantsOf = (route, values) => {
  const eachField = (fields, part) =>
    fields.flatMap((field) =>
      values.map((value) => ({
        ...route,
        [part]: {...route[part], [field]: value},
      })),
    );
  return [
    ...eachField(route.bodyFields, 'body'),
    ...eachField(route.queryFields, 'query'),
    ...(route.method === 'GET'
      ? []
      : [null, 7, []].map((body) => ({...route, body}))),
    ...['%00', '%zz', randomUUID()].map((id) => ({
      ...route,
      path: route.template.replace(/\{\w+\}/g, id),
    })),
    route,
  ];
};

// Injected, since thousands of requests through fetch take twice as long.
const statusOf = async ({app}, token, {method, path, query, body}) => {
  const {statusCode} = await app.inject({
    method,
    url: `${path}?${new URLSearchParams(query)}`,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    },
    payload: JSON.stringify(body),
  });
  return statusCode;
};

test('generated bad input on every route and event gives no 500, and no health text reaches the log', async (t) => {
  const server = await standInFor(t);
  const {routes, events} = await describeSurface(server);
  const failures = new Set();

  for (const who of ['member', 'nurse']) {
    const socket = await openSocket(server.url, await tokenFor(server, who));
    for (const [index, {name, data}] of events
      .filter((event) => event.name !== 'hello')
      .entries()) {
      for (const value of await badValues(index)) {
        const fields = [
          'id',
          'threadId',
          'text',
          'imageId',
          'callId',
          'signal',
        ];
        for (const input of [
          value,
          ...fields.map((field) => ({
            ...data,
            id: randomUUID(),
            [field]: value,
          })),
        ]) {
          await socket
            .ask(name, input)
            .catch(({status}) => status >= 500 && failures.add(name));
        }
      }
    }
  }

  const endsLogin = ({template}) => Number(/revoke-login/.test(template));
  for (const [index, route] of routes
    .toSorted((a, b) => endsLogin(a) - endsLogin(b))
    .entries()) {
    const asMember =
      !refusalFor(route.access, {role: 'member', status: 'active'}) && 'member';
    for (const who of new Set(
      [asMember, actorFor(route.access)].filter(Boolean),
    )) {
      const token = await tokenFor(server, who);
      for (const variant of variantsOf(route, await badValues(index))) {
        if ((await statusOf(server, token, variant)) >= 500) {
          failures.add(
            `${route.name} ${JSON.stringify([variant.query, variant.body])}`,
          );
        }
      }
    }
  }
  assert.deepEqual([...failures], []);
  assert.doesNotMatch(
    server.logged.join(),
    new RegExp(`${HEALTH_MARKER}|52998224725|29537995593`),
  );
});

test('a failure is logged without the health text that caused it', async (t) => {
  const server = await standInFor(t);
  const {routes, events} = await describeSurface(server);
  const tokens = {
    member: await tokenFor(server, 'member'),
    nurse: await tokenFor(server, 'nurse'),
  };
  const socket = await openSocket(server.url, tokens.member);
  const {db} = server.context;
  for (const table of [
    'messages',
    'contacts',
    'contact_addenda',
    'record_entries',
    'documents',
    'psychology_items',
  ]) {
    // The database's own message quotes the failing row.
    await db.executeQuery({
      sql: `alter table ${table} add check (false) not valid`,
      parameters: [],
      query: {kind: 'RawNode'},
    });
  }
  await assert.rejects(socket.ask('message.send', events[0].data), {
    code: 'unexpected',
  });
  for (const route of routes.filter(
    ({template, body}) =>
      body && /contacts|entries|documents|psychology/.test(template),
  )) {
    await call(server, tokens.member, route);
    await call(server, tokens.nurse, route);
  }
  assert.ok(server.logged.filter((line) => line.includes('23514')).length >= 6);
  assert.doesNotMatch(server.logged.join(), new RegExp(HEALTH_MARKER));
});

test('each stated limit is refused by name', async (t) => {
  const server = await standInFor(t);
  const member = await server.as('member');
  const images = `/api/threads/${member.careThreadId}/images`;
  await assert.rejects(
    member.post('/api/calls', {kind: 'x'.repeat(128 * 1024)}),
    {code: 'request_too_large'},
  );
  await assert.rejects(
    member.post('/api/calls', '{"kind": ', {
      headers: {'content-type': 'application/xml'},
    }),
    {code: 'json_expected'},
  );
  await assert.rejects(member.post(images), {code: 'file_required'});
  const vast = await sharp({
    create: {width: 8001, height: 8000, channels: 3, background: 'white'},
  })
    .png({compressionLevel: 1})
    .toBuffer();
  await assert.rejects(member.upload(images, {}, new Blob([vast])), {
    message: /64 megapixels/,
  });

  const closeCodes = {1009: 'x'.repeat(64 * 1024 + 1), 4400: 'not JSON'};
  for (const [code, frame] of Object.entries(closeCodes)) {
    const socket = await member.connect();
    socket.raw.send(frame);
    assert.equal(await socket.closed, Number(code));
  }
});
