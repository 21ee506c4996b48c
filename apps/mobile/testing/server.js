import {Problem} from '@telehealth/rules/problems';

export const MEMBER = {
  id: '00000000-0000-4000-8000-000000000001',
  loginId: '00000000-0000-4000-8000-000000000002',
  careThreadId: '00000000-0000-4000-8000-000000000003',
  role: 'member',
  name: 'Maria Aparecida Souza',
  cpf: '52998224725',
  birthDate: '1955-03-14',
  email: 'member@example.com',
  phone: '11955550100',
  status: 'active',
  identityConfirmed: true,
  recoveryEmail: 'member@example.com',
};
export const CARD = {
  name: MEMBER.name,
  cardNumber: '7001000200030004',
  planName: 'Essencial',
  cardValidUntil: '2099-12-31',
  status: 'active',
  checkedAt: '2027-01-06T15:00:00.000Z',
};
export const CONFIG = {
  phoneNumber: '0800 555 0100',
  minimumAppVersion: '0.1.0',
  demo: true,
};

const routes = new Map();

const answerOf = async (script, request) =>
  typeof script === 'function' ? script(request) : script;

// Scripted answers behind axios, so that the app's own API client still runs.
export const server = {
  requests: [],
  reachable: true,

  // on('GET /api/card', answer): a body, a Problem, or a function of
  // {body, params, headers} that returns or throws one.
  on: (route, answer) => routes.set(route, answer),
  // Keeps the route's answer back, as a slow network does, until `release()`.
  hold: (route) => {
    const script = routes.get(route);
    const {promise, resolve: release} = Promise.withResolvers();
    routes.set(route, (request) =>
      promise.then(() => answerOf(script, request)),
    );
    return {release};
  },
  sentTo: (route) =>
    server.requests.filter((request) => request.route === route),

  reset: () => {
    routes.clear();
    Object.assign(server, {requests: [], reachable: true});
    server.on('GET /api/config', CONFIG);
    server.on('GET /api/me', MEMBER);
    server.on('GET /api/card', CARD);
    server.on('POST /api/auth/sign-in', {token: 'test-token'});
    server.on('POST /api/auth/sign-out', '');
  },

  adapter: async ({method, url, data, params, headers: sent}) => {
    if (!server.reachable) {
      throw new Error('Network Error');
    }
    const request = {
      route: `${method.toUpperCase()} ${url}`,
      body: typeof data === 'string' ? JSON.parse(data) : data,
      params,
      headers: sent,
    };
    server.requests.push(request);
    const script = routes.get(request.route) ?? new Problem('not_found');
    const answer = await answerOf(script, request).catch((error) => error);
    const headers = {'x-server-time': String(Date.now())};
    if (answer instanceof Error) {
      throw Object.assign(new Error(answer.message), {
        response: {status: answer.status, headers, data: answer.toJSON?.()},
      });
    }
    return {status: 200, headers, data: answer};
  },
};
