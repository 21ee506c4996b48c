const PAGE_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  ...['img', 'media', 'font', 'connect'].map(
    (kind) => `${kind}-src 'self' blob: data:`,
  ),
  // A PDF is shown from a blob.
  'frame-src blob:',
  'object-src blob:',
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'self'",
].join('; ');

const EVERYWHERE = {
  'x-content-type-options': 'nosniff',
  'strict-transport-security': 'max-age=31536000',
};
const ON_API = {
  ...EVERYWHERE,
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; sandbox",
};
const ON_PAGES = {
  ...EVERYWHERE,
  'content-security-policy': PAGE_POLICY,
  'cross-origin-opener-policy': 'same-origin',
  'permissions-policy': 'camera=(self), microphone=(self), geolocation=(self)',
  'referrer-policy': 'no-referrer',
};

// Many clients name a type on every request. Fastify would refuse the missing
// body, and a sign-out would leave its token alive.
export const allowEmptyBodies = (app) =>
  app.addHook('onRequest', ({headers}, reply, done) => {
    if (
      headers['content-type'] &&
      !Number(headers['content-length']) &&
      !headers['transfer-encoding']
    ) {
      delete headers['content-type'];
    }
    done();
  });

export const addHeaders = (app, clock) =>
  app.addHook('onRequest', (request, reply, done) => {
    reply
      .headers(request.routeOptions.config.access ? ON_API : ON_PAGES)
      .header('x-server-time', clock.now().getTime());
    done();
  });
