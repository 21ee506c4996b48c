import {ACCESS_RULES, refusalFor} from '@telehealth/rules/access';
import {Problem} from '@telehealth/rules/problems';

export const bearerToken = (request) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];

// Denies by default: a route that names no access rule cannot be added.
export const guardRoutes = (app, {actors}) => {
  app.decorateRequest('actor', null);

  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!ACCESS_RULES[access]) {
      throw new Error(`${route.method} ${route.url} declares no access rule`);
    }
    route.schema = {
      ...route.schema,
      'x-access': access,
      security: ACCESS_RULES[access].open ? [] : [{token: []}],
    };
  });

  app.addHook('onRequest', async (request) => {
    const {access} = request.routeOptions.config;
    if (!ACCESS_RULES[access].open) {
      const token = bearerToken(request);
      request.actor = token ? await actors.find(token) : null;
      const refusal = refusalFor(access, request.actor);
      if (refusal) {
        throw new Problem(refusal);
      }
    }
  });
};
