import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {DEMO_COUNTER_KEY} from '../src/demo/pharmacies.js';
import {connectCall} from './calls.js';

export const HEALTH_MARKER = 'zzmarkerzz';

const TEXT_FIELDS =
  'summary guidance safetyNote text note notes title detail body name q label warningSigns issuer presentation activeIngredient address city planName';

// A good value for every field that any route or event takes.
const goodValues = (ids) => ({
  ...Object.fromEntries(
    TEXT_FIELDS.split(' ').map((field) => [field, HEALTH_MARKER]),
  ),
  ...{
    login: '29537995593',
    cpf: '29537995593',
    birthDate: '1970-01-01',
    email: 'a@example.com',
    phone: '11900000000',
  },
  ...{
    password: HEALTH_MARKER,
    currentPassword: HEALTH_MARKER,
    code: '123456',
    token: HEALTH_MARKER,
  },
  ...{
    date: '2020-01-01',
    issuedOn: '2020-01-01',
    cardValidUntil: '2099-01-01',
    startsAt: '2099-01-01T12:00:00Z',
  },
  ...{
    seq: 1,
    lastSeq: 1,
    version: 1,
    revision: 1,
    staffId: null,
    channel: 'chat',
    onDuty: true,
    signal: {},
  },
  ...{
    category: 'tips',
    authorRole: 'nurse',
    published: true,
    accredited: true,
    state: 'SP',
  },
  ...{
    maxPriceCents: 100,
    discountPct: 10,
    names: ['x'],
    previewKey: 'x',
    cardNumber: '7000123456780001',
  },
  ...{
    timeZone: 'America/Manaus',
    sessionMinutes: 50,
    gapMinutes: 0,
    daysOff: [],
  },
  items: [{medicineId: ids.medicines, quantity: 1, discountedPriceCents: 1}],
  id: randomUUID(),
  memberId: ids.members,
  threadId: ids.threads,
  callId: ids.calls,
});

const sampleFor = (schema, values, required) =>
  Object.fromEntries(
    Object.entries(schema).flatMap(([field, {enum: choices, type}]) => {
      const value = choices?.at(-1) ?? values[field];
      const needed = required.includes(field) || TEXT_FIELDS.includes(field);
      return needed
        ? [[field, value === undefined && type === 'array' ? [] : value]]
        : [];
    }),
  );

// Gives the demo member one of everything, and returns the ids by path segment.
const furnish = async (server) => {
  const {db} = server.context;
  const [owner, nurse] = [await server.as('member'), await server.as('nurse')];
  const photo = await sharp({
    create: {width: 8, height: 8, channels: 3, background: 'red'},
  })
    .png()
    .toBuffer();
  const first = async (table, filter = {}) =>
    (
      await db
        .selectFrom(table)
        .select('id')
        .where((eb) => eb.and(filter))
        .executeTakeFirst()
    ).id;
  const owned = {memberId: owner.id};
  return {
    members: owner.id,
    threads: owner.careThreadId,
    images: (
      await owner.upload(
        `/api/threads/${owner.careThreadId}/images`,
        {},
        new Blob([photo]),
      )
    ).imageId,
    calls: (await connectCall(owner, nurse)).id,
    contacts: await first('contacts', owned),
    documents: await first('documents', owned),
    entries: await first('recordEntries', {...owned, source: 'self'}),
    sessions: await first('sessions', {...owned, state: 'confirmed'}),
    medicines: await first('medicines'),
    'saved-medicines': await first('medicines'),
    pharmacies: await first('pharmacies'),
    news: await first('news', {published: true}),
    exports: 'members',
  };
};

// Every route, read from the OpenAPI document, with a request that it accepts.
export const describeSurface = async (server) => {
  const ids = await furnish(server);
  const values = goodValues(ids);
  const {paths} = await server.anonymous.get('/api/openapi.json');
  const routes = Object.entries(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(
      ([method, {parameters = [], requestBody, 'x-access': access}]) => {
        const body = requestBody?.content['application/json']?.schema;
        const query = parameters.filter(
          (parameter) => parameter.in === 'query',
        );
        const querySchema = Object.fromEntries(
          query.map(({name, schema}) => [name, schema]),
        );
        return {
          name: `${method.toUpperCase()} ${template}`,
          method: method.toUpperCase(),
          template,
          access,
          path: template.replace(
            /([\w-]+)\/\{\w+\}/g,
            (_, segment) => `${segment}/${ids[segment] ?? randomUUID()}`,
          ),
          bodyFields: Object.keys(body?.properties ?? {}),
          queryFields: Object.keys(querySchema),
          body: body && sampleFor(body.properties, values, body.required ?? []),
          query: sampleFor(
            querySchema,
            values,
            query.filter(({required}) => required).map(({name}) => name),
          ),
        };
      },
    ),
  );
  const events = [...server.context.hub.handlers].map(([name, {access}]) => ({
    name,
    access,
    data: values,
  }));
  return {routes, events};
};

// `who` is a key of demo/people.js, 'counter' or 'nobody'.
export const tokenFor = async (server, who) =>
  who === 'nobody'
    ? undefined
    : who === 'counter'
      ? DEMO_COUNTER_KEY
      : (await server.as(who)).token;

export const call = async (server, token, {method, path, query, body}) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(
    `${server.url}${path}?${new URLSearchParams(query)}`,
    {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : body,
    },
  );
  const text = await response.text();
  return {
    status: response.status,
    text,
    code: response.ok ? 'ok' : JSON.parse(text).code,
  };
};
