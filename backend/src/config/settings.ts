import { homedir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { isLoopback } from './networks';

export const DEFAULT_ACCOUNT_LIMIT_MB = 500;

const urlOf = (protocol: RegExp, example: string) =>
  z.url({ protocol, abort: true, error: `an address such as ${example}` });

const PORT_RULE = 'a number from 0 to 65535';
const SENDER_RULE = 'a sender such as Evcek <evcek@example.com>';
const PROXIES_RULE =
  "your proxies' IP addresses or ranges, such as 10.0.0.5,172.16.0.0/12, and not their number";

/** `requireTLS` makes STARTTLS a must. Without it, a missing offer sends the password in the clear. */
function guardsMailPassword(url: URL) {
  const option = (name: string) => url.searchParams.get(name);
  const tls = (option('secure') ?? String(url.protocol === 'smtps:')) === 'true';
  const startTls =
    option('requireTLS') === 'true' && !option('ignoreTLS') && !option('opportunisticTLS');
  return tls || startTls || isLoopback(url) || !(url.password || option('auth.pass'));
}

const guardsKey = (url: URL) => url.protocol === 'https:' || isLoopback(url);

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
/** A range of all addresses would let any caller name their own. */
const isProxy = (entry: string) => proxySchema.safeParse(entry).success && !entry.endsWith('/0');

export const databaseSettings = z.object({
  DATABASE_URL: urlOf(/^postgres(ql)?$/, 'postgres://user:password@host/evcek'),
  DELETIONS_FILE: z.string().default(() => join(homedir(), '.local/state/evcek/deletions.jsonl')),
});

export const serverSettings = databaseSettings
  .extend({
    SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@host').refine(
      url => guardsMailPassword(new URL(url)),
      'smtps://, or smtp:// with ?requireTLS=true, so that its password is always encrypted'
    ),
    MAIL_FROM: z.string(SENDER_RULE).includes('@', SENDER_RULE),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number(PORT_RULE).int().min(0).max(65_535).default(3000),
    TRUSTED_PROXIES: z
      .string()
      .trim()
      .refine(list => list.split(/\s*,\s*/).every(isProxy), PROXIES_RULE)
      .optional(),
    ACCOUNT_LIMIT_MB: z.coerce
      .number('a number above 0')
      .positive()
      .default(DEFAULT_ACCOUNT_LIMIT_MB),
    LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'info, warn or error').default('info'),
    PRICE_FEEDS_FILE: z.string().optional(),
    PRICE_INDEX_FEED_FILE: z.string().optional(),
    ASSISTANT_URL: urlOf(/^https?$/, 'https://host/v1/chat/completions').optional(),
    ASSISTANT_MODEL: z.string().optional(),
    ASSISTANT_KEY: z.string().optional(),
  })
  .refine(settings => !settings.ASSISTANT_URL || settings.ASSISTANT_MODEL, {
    path: ['ASSISTANT_MODEL'],
    error: 'the name of a model, since ASSISTANT_URL is set',
  })
  .refine(({ ASSISTANT_URL: url, ASSISTANT_KEY: key }) => !url || !key || guardsKey(new URL(url)), {
    path: ['ASSISTANT_URL'],
    error: 'an https:// address, so that ASSISTANT_KEY is encrypted',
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
