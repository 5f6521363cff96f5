import { buildApp } from './app';
import { exitWith } from './config/exitWith';
import { isPrivateAddress } from './config/networks';
import { readSettings, serverSettings } from './config/settings';
import { logFault } from './controller/problems';
import { createAdviser } from './gateway/adviser';
import { openDeletionLog } from './gateway/deletionLog';
import { loadIndexFeed } from './gateway/feeds/indexFeed';
import { createSmtpMailer } from './gateway/mailer';
import { loadPriceFeeds } from './gateway/priceFeeds';
import { refusingVerifier } from './gateway/purchaseVerifier';
import { postgresDialect } from './repository/postgres';
import { openStore } from './repository/store';
import type { ServerContext } from './service/context';
import { checkDatabase } from './service/restores';

const CHECK_EVERY_MS = 60 * 60_000;

/** A migration may take longer than a request's statements are allowed to. */
async function openMigratedStore(url: string) {
  await (await openStore(postgresDialect(url, { patient: true }))).close();
  return openStore(postgresDialect(url));
}

async function main() {
  const settings = readSettings(serverSettings, process.env);
  const { ASSISTANT_URL: url, ASSISTANT_MODEL: model, ASSISTANT_KEY: key } = settings;
  const context: ServerContext = {
    now: () => new Date(),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    purchaseVerifier: refusingVerifier,
    priceFeeds: await loadPriceFeeds(settings.PRICE_FEEDS_FILE),
    indexFeed: await loadIndexFeed(settings.PRICE_INDEX_FEED_FILE),
    adviser: createAdviser(url && model ? { url, model, key } : undefined),
    accountLimitBytes: settings.ACCOUNT_LIMIT_MB * 1e6,
    deletionLog: await openDeletionLog(settings.DELETIONS_FILE),
    store: await openMigratedStore(settings.DATABASE_URL),
  };
  await checkDatabase(context);
  const { app } = await buildApp(context, {
    logLevel: settings.LOG_LEVEL,
    trustProxy: settings.TRUSTED_PROXIES ?? isPrivateAddress,
  });

  // A request under way at shutdown is answered, and its connection is then not kept alive.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (!app.server.listening) reply.header('connection', 'close');
    done();
  });
  const checkAgain = () =>
    checkDatabase(context).catch((error: unknown) => logFault(app.log, error));
  setInterval(() => void checkAgain(), CHECK_EVERY_MS).unref();
  app.addHook('onClose', () => checkAgain().then(context.store.close));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      app.log.info('Shutting down');
      app.close().catch(exitWith);
    });
  }
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch(exitWith);
