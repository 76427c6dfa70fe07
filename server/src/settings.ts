import pg from 'pg';
import * as z from 'zod';

import {isLoopback, TRANSPORT_RULES} from './transportRules';

const url = (protocol: RegExp, example: string) =>
  z.url({protocol, error: `set it to an address such as ${example}`});

const isReadByDriver = (address: string) => {
  try {
    return Boolean(new pg.Client(address));
  } catch {
    return false;
  }
};

const ADDRESSES = Object.keys(TRANSPORT_RULES);
const FILE_STORE = ['FILE_STORE_URL', 'FILE_STORE_ACCESS_KEY', 'FILE_STORE_SECRET_KEY'] as const;
const FROM_HINT = 'set it to a sender such as Turnwell <clinic@example.com>';

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string('set it to an address such as postgres://user:password@localhost:5432/turnwell')
    .regex(/^postgres(ql)?:\/\//)
    .refine(isReadByDriver, 'percent-encode its password, and check any file that it names'),
  PORT: z.coerce.number('set it to a port number').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: url(/^https?$/, 'https://clinic.example.com').transform(text => new URL(text).origin),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string(FROM_HINT).includes('@'),
  SMS_GATEWAY_URL: url(/^https?$/, 'https://sms.example.com/send')
    .regex(
      /^https?:\/\/[^/@]+(\/|$)/i,
      'use https:// with no password in it, and SMS_GATEWAY_TOKEN',
    )
    .optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  FILE_STORE_URL: url(/^https?$/, 'https://files.example.com/bucket')
    .regex(/^[^@?#]*$/, "give only the bucket's address")
    .optional(),
  FILE_STORE_ACCESS_KEY: z.string().optional(),
  FILE_STORE_SECRET_KEY: z.string().optional(),
  FILE_STORE_REGION: z.string().default('us-east-1'),
  ALLOW_PLAINTEXT: z
    .string()
    .transform(text => text.split(',').map(name => name.trim()))
    .refine(
      names => names.every(name => ADDRESSES.includes(name)),
      `list any of ${ADDRESSES.join(', ')}`,
    )
    .default([]),
  CLINIC_SIGNUP: z.enum(['open', 'closed'], 'set it to open or closed').default('closed'),
  TRUSTED_PROXIES: z.coerce.number('set it to a count of proxies').int().min(0).default(1),
  DATABASE_POOL_SIZE: z.coerce.number('set it to 2 or more').int().min(2).default(16),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'set it to info, warn, error or silent')
    .default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A reason not to start that an operator can act on, so it is shown without a stack. */
export class StartError extends Error {}

const wrongSettings = (faults: string[]) =>
  new StartError(`Missing or wrong settings. ${faults.join('; ')}`);

/** Addresses come back requiring TLS, unless they are loopback or named in `ALLOW_PLAINTEXT`. */
export const readSettings = <Read extends Partial<Settings>>(
  schema: z.ZodType<Read>,
  env: NodeJS.ProcessEnv,
) => {
  const filled = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const {data, error} = schema.safeParse(filled);
  if (error) {
    throw wrongSettings(error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`));
  }
  const settings: Record<string, unknown> = {...data};
  const faults = [];
  for (const [name, requireTls] of Object.entries(TRANSPORT_RULES)) {
    const address = settings[name];
    if (typeof address === 'string' && !data.ALLOW_PLAINTEXT?.includes(name)) {
      settings[name] = requireTls(address, env);
      if (!settings[name]) {
        faults.push(`${name}: use https://, or name it in ALLOW_PLAINTEXT`);
      }
    }
  }
  if (FILE_STORE.some(name => data[name])) {
    const missing = FILE_STORE.filter(name => !data[name]);
    faults.push(...missing.map(name => `${name}: a file store needs its address and both keys`));
  }
  // On loopback every client comes through a proxy. Elsewhere either guess would be unsafe.
  if (data.HOST && !isLoopback(data.HOST) && !filled.TRUSTED_PROXIES) {
    faults.push('TRUSTED_PROXIES: HOST is not loopback, so say how many proxies stand in front');
  }
  if (faults.length > 0) {
    throw wrongSettings(faults);
  }
  return settings as Read;
};
