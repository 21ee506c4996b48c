import path from 'node:path';
import {z} from 'zod';

const port = z.coerce.number('use a port number').int().min(0).max(65535);

const listOf = (item) =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item));

const urlList = (scheme) =>
  listOf(
    z.string().regex(new RegExp(`^${scheme}s?:`), `list ${scheme}: addresses`),
  ).default([]);

const storeUrl = z
  .url({protocol: /^https$/, error: 'use an https:// address'})
  .optional();

const environment = z
  .object({
    PORT: port.default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .url({
        protocol: /^postgres(ql)?$/,
        error: 'use postgres://USER:PASSWORD@HOST/DATABASE',
      })
      .optional(),
    SECRET_KEY: z
      .string()
      .min(32, 'use at least 32 random characters')
      .optional(),
    SERVICE_PHONE: z
      .string()
      .regex(/^\+?[\d ()-]{3,20}$/, 'use a phone number')
      .optional(),
    MINIMUM_APP_VERSION: z
      .string()
      .regex(/^\d+\.\d+\.\d+$/, 'use a version such as 1.2.0')
      .default('0.1.0'),
    ANDROID_STORE_URL: storeUrl,
    IOS_STORE_URL: storeUrl,
    SMTP_URL: z
      .url({protocol: /^smtps?$/, error: 'use smtps://USER:PASSWORD@HOST'})
      .optional(),
    MAIL_FROM: z.string().optional(),
    STUN_URLS: urlList('stun'),
    TURN_URLS: urlList('turn'),
    TURN_SECRET: z.string().min(16).optional(),
    TRUSTED_PROXIES: listOf(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'list addresses or CIDR ranges',
      ),
    ).default(['127.0.0.1', '::1']),
    METRICS_PORT: port.optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info', 'debug'])
      .default('info'),
  })
  .refine((given) => given.TURN_URLS.length === 0 || given.TURN_SECRET, {
    path: ['TURN_SECRET'],
    message: 'TURN_URLS needs the secret shared with the relay',
  });

// A mistake of the operator's: printed as one message, with no stack.
export class OperatorError extends Error {}

export const readSettings = (variables = process.env) => {
  const given = Object.entries(variables).filter(([, value]) => value !== '');
  const {data, error} = environment.safeParse(Object.fromEntries(given));
  if (error) {
    throw new OperatorError(
      error.issues
        .map((issue) => `${issue.path[0]}: ${issue.message}`)
        .join('\n'),
    );
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    secretKey: data.SECRET_KEY,
    phoneNumber: data.SERVICE_PHONE,
    minimumAppVersion: data.MINIMUM_APP_VERSION,
    storeUrls: {android: data.ANDROID_STORE_URL, ios: data.IOS_STORE_URL},
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    stunUrls: data.STUN_URLS,
    turnUrls: data.TURN_URLS,
    turnSecret: data.TURN_SECRET,
    trustedProxies: data.TRUSTED_PROXIES,
    metricsPort: data.METRICS_PORT,
    metricsHost: data.METRICS_HOST,
    logLevel: data.LOG_LEVEL,
    demo: false,
  };
};
