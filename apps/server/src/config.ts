// The operator's settings, read from the environment.
import path from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';

/** A fault in how the server was set up. Its message alone is printed. */
export class SetupError extends Error {}

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` });
const flag = z.stringbool({ error: 'must be true or false' }).default(false);
const PORT_RANGE = 'must be a number from 0 to 65535';

const environment = z.object({
  PORT: z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0, PORT_RANGE).max(65_535, PORT_RANGE).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('contractor-crm', { suffix: '' }).data),
  PUBLIC_URL: url(/^https?$/, 'https://crm.example.com')
    .refine((value) => !URL.canParse(value) || new URL(value).pathname === '/', 'must have no path')
    .optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/database')
    .optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
  SMS_URL: url(/^https?$/, 'https://texts.example.com/send').optional(),
  OPEN_SIGNUP: flag,
  TRUST_PROXY: flag,
  PAYMENT_GATEWAY: z.string().optional(),
  MESSENGER: z.string().optional(),
  ACCOUNTING_SYNC: z.string().optional(),
});

export const settingNames = environment.keyof().options;

export function readConfig(env: Record<string, string | undefined>) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data, error } = environment.safeParse(given);
  if (error)
    throw new SetupError(error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('; '));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.DATA_DIR),
    mediaDir: path.resolve(data.DATA_DIR, 'media'),
    databaseDir: path.resolve(data.DATA_DIR, 'database'),
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    smsUrl: data.SMS_URL,
    openSignUp: data.OPEN_SIGNUP,
    trustProxy: data.TRUST_PROXY,
    paymentGatewayModule: data.PAYMENT_GATEWAY,
    messengerModule: data.MESSENGER,
    accountingModule: data.ACCOUNTING_SYNC,
  };
}

export type Config = ReturnType<typeof readConfig>;

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);
