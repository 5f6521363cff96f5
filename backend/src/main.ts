import { buildApp } from './app';
import { exitWith } from './config/exitWith';
import { readSettings, serverSettings } from './config/settings';
import { createAdviser } from './gateway/adviser';
import { createSmtpMailer } from './gateway/mailer';
import { loadPriceFeeds } from './gateway/priceFeeds';
import { refusingVerifier } from './gateway/purchaseVerifier';
import { postgresDialect } from './repository/postgres';
import { openStore } from './repository/store';
import type { ServerContext } from './service/context';

async function main() {
  const settings = readSettings(serverSettings, process.env);
  const { ASSISTANT_URL: url, ASSISTANT_MODEL: model, ASSISTANT_KEY: key } = settings;
  const context: ServerContext = {
    now: () => new Date(),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    purchaseVerifier: refusingVerifier,
    priceFeeds: await loadPriceFeeds(settings.PRICE_FEEDS_FILE),
    adviser: createAdviser(url && model ? { url, model, key } : undefined),
    store: await openStore(postgresDialect(settings.DATABASE_URL)),
  };
  const { app } = await buildApp(context, {
    logLevel: settings.LOG_LEVEL,
    trustProxy: settings.TRUSTED_PROXIES,
  });

  // A request under way at shutdown is answered, and its connection is then not kept alive.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (!app.server.listening) reply.header('connection', 'close');
    done();
  });
  app.addHook('onClose', context.store.close);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      app.log.info('Shutting down');
      app.close().catch(exitWith);
    });
  }
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch(exitWith);
