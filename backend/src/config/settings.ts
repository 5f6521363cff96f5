import { z } from 'zod';

const urlOf = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `an address such as ${example}` });

const PORT_RULE = 'a number from 0 to 65535';
const SENDER_RULE = 'a sender such as Evcek <evcek@example.com>';

export const databaseSettings = z.object({
  DATABASE_URL: urlOf(/^postgres(ql)?$/, 'postgres://user:password@host/evcek'),
});

export const serverSettings = databaseSettings
  .extend({
    SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@host'),
    MAIL_FROM: z.string(SENDER_RULE).includes('@', SENDER_RULE).default('Evcek <evcek@localhost>'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number(PORT_RULE).int().min(0).max(65_535).default(3000),
    TRUSTED_PROXIES: z.string().optional(),
    LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'info, warn or error').default('info'),
    PRICE_FEEDS_FILE: z.string().optional(),
    ASSISTANT_URL: urlOf(/^https?$/, 'https://host/v1/chat/completions').optional(),
    ASSISTANT_MODEL: z.string().optional(),
    ASSISTANT_KEY: z.string().optional(),
  })
  .refine(settings => !settings.ASSISTANT_URL || settings.ASSISTANT_MODEL, {
    path: ['ASSISTANT_MODEL'],
    error: 'the name of a model, since ASSISTANT_URL is set',
  });

/** Throws with a line for each setting that is missing or wrong. An empty one counts as missing. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, env: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const settings = schema.safeParse(given);
  if (settings.success) return settings.data;

  const lines = settings.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${name in given ? 'not valid' : 'missing'}. It must be ${message}.`;
  });
  throw new Error(lines.join('\n'));
}
