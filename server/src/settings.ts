import * as z from 'zod';

const url = (protocol: RegExp, example: string) =>
  z.url({protocol, error: `set it to an address such as ${example}`});

const FROM_HINT = 'set it to a sender such as Turnwell <clinic@example.com>';

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string('set it to an address such as postgres://user:password@localhost:5432/turnwell')
    .regex(/^postgres(ql)?:\/\//),
  PORT: z.coerce.number('set it to a port number').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: url(/^https?$/, 'https://clinic.example.com').transform(text => new URL(text).origin),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string(FROM_HINT).includes('@'),
  SMS_GATEWAY_URL: url(/^https?$/, 'https://sms.example.com/send').optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  CLINIC_SIGNUP: z.enum(['open', 'closed'], 'set it to open or closed').default('closed'),
  TRUSTED_PROXIES: z.coerce.number('set it to a count of proxies').int().min(0).default(0),
  DATABASE_POOL_SIZE: z.coerce.number('set it to 2 or more').int().min(2).default(16),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'set it to info, warn, error or silent')
    .default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A reason not to start that an operator can act on, so it is shown without a stack. */
export class StartError extends Error {}

export const readSettings = <Schema extends z.ZodType>(schema: Schema, env: NodeJS.ProcessEnv) => {
  const filled = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const result = schema.safeParse(filled);
  if (!result.success) {
    const faults = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new StartError(`Missing or wrong settings. ${faults.join('; ')}`);
  }
  return result.data;
};
