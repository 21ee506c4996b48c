import assert from 'node:assert/strict';
import {test} from 'node:test';
import {standInFor} from '../../testing/standIn.js';
import {DEMO_PASSWORD as password} from '../demo/people.js';
import {ANSWERS, FORMS, problem} from './shapes.js';

test('the OpenAPI document describes uploads, answers and errors', async (t) => {
  const server = await standInFor(t);
  const {paths} = await server.anonymous.get('/api/openapi.json');
  const operation = (name) => {
    const [method, url] = name.split(' ');
    return paths[url.replace(':id', '{id}')][method.toLowerCase()];
  };
  for (const name of Object.keys(FORMS)) {
    const {schema} = operation(name).requestBody.content['multipart/form-data'];
    assert.equal(schema.required.at(-1), 'file', name);
  }
  for (const name of Object.keys(ANSWERS)) {
    const [{schema}] = Object.values(operation(name).responses[200].content);
    assert.ok(schema.type ?? schema.anyOf, name);
  }
  assert.deepEqual(
    Object.keys(operation('POST /api/auth/sign-out').responses),
    ['204', 'default'],
  );
});

test('the server answers as the document says', async (t) => {
  const server = await standInFor(t);
  const [member, nurse] = [await server.as('member'), await server.as('nurse')];
  const check = async (name, input, asker = member) => {
    const [method, url] = name.split(' ');
    const answer = await asker[method.toLowerCase()](
      url.replace(':id', member.id),
      input,
    );
    assert.notEqual(answer.items?.length, 0, name);
    return ANSWERS[name].parse(answer);
  };
  await check('POST /api/auth/sign-in', {login: member.cpf, password});
  await check('GET /api/me');
  await check('GET /api/me', {}, nurse);
  await check('GET /api/card');
  await check('POST /api/calls', {kind: 'psychology'});
  await check('GET /api/calls');
  await check('GET /api/medicines', {q: 'dipirona'});
  await check('GET /api/pharmacies', {q: 'Manaus'});
  await check('GET /api/pharmacies', {lat: -23.55, lng: -46.63});
  await check(
    'POST /api/sessions',
    (await check('GET /api/sessions/slots')).items.at(-1),
  );
  await check('GET /api/sessions');
  await check('GET /api/documents');
  await check('GET /api/members/:id/record');
  await check('GET /api/members/:id/record', {}, nurse);
  problem.parse(await (await fetch(`${server.url}/api/card`)).json());
});

test('a sign-out needs no body whatever type it names, and a body that is not JSON is told so', async (t) => {
  const server = await standInFor(t);
  const post = ({token}, path, type, body) =>
    fetch(server.url + path, {
      method: 'POST',
      headers: {authorization: `Bearer ${token}`, 'content-type': type},
      body,
    });
  const form = 'application/x-www-form-urlencoded';
  for (const type of ['application/json', form]) {
    const member = await server.as('member');
    const refusal = await post(member, '/api/calls', form, 'kind=care');
    assert.equal((await refusal.json()).code, 'json_expected');
    assert.equal((await post(member, '/api/auth/sign-out', type)).status, 204);
    await assert.rejects(member.get('/api/me'), {code: 'not_signed_in'});
  }
});
