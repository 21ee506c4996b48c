import path from 'node:path';
import {z} from 'zod';

const urlList = (scheme) =>
  z
    .string()
    .transform((text) => text.split(',').map((url) => url.trim()))
    .pipe(z.array(z.string().regex(scheme)))
    .default([]);

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}).optional(),
  SECRET_KEY: z
    .string()
    .min(32, 'use at least 32 random characters')
    .optional(),
  SERVICE_PHONE: z
    .string()
    .regex(/^\+?[\d ()-]{3,20}$/)
    .optional(),
  MINIMUM_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/)
    .default('0.1.0'),
  SMTP_URL: z.url({protocol: /^smtps?$/}).optional(),
  MAIL_FROM: z.string().optional(),
  STUN_URLS: urlList(/^stuns?:/),
  TURN_URLS: urlList(/^turns?:/),
  TURN_SECRET: z.string().min(16).optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
});

// A mistake of the operator's: printed as one message, with no stack.
export class OperatorError extends Error {}

export const readSettings = (variables = process.env) => {
  const given = Object.entries(variables).filter(([, value]) => value !== '');
  const {data, error} = environment.safeParse(Object.fromEntries(given));
  if (error) {
    throw new OperatorError(
      error.issues.map((issue) => `${issue.path}: ${issue.message}`).join('\n'),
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
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    stunUrls: data.STUN_URLS,
    turnUrls: data.TURN_URLS,
    turnSecret: data.TURN_SECRET,
    logLevel: data.LOG_LEVEL,
    demo: false,
  };
};
