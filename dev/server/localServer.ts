import { buildApp } from '@evcek/backend/src/app';
import { DEFAULT_ACCOUNT_LIMIT_MB } from '@evcek/backend/src/config/settings';
import { createAdviser } from '@evcek/backend/src/gateway/adviser';
import type { ServerContext } from '@evcek/backend/src/service/context';
import { adoptDatabase } from '@evcek/backend/src/service/restores';
import { readUserRecord } from '@evcek/backend/src/service/userRecord';
import { LAST_DAY } from '@evcek/core';
import { devRoutes } from './devRoutes';
import { addFaults } from './faults';
import { openLocalStore } from './localStore';
import { memoryDeletionLog } from './memoryDeletionLog';
import { createOutbox } from './outbox';
import { createSamplePrices } from './samplePrices';

/** Any gateway, the clock (`now`) and the store can be replaced. */
export interface LocalServerOptions extends Partial<ServerContext> {
  port?: number;
  host?: string;
  /** With none, the database lives in memory. */
  dataDir?: string;
  /** Prints no mail and no faults. */
  quiet?: boolean;
}

const FOR_GOOD = new Date(LAST_DAY);

/** The real routes on PGlite, with local stand-ins for mail, purchases and prices. */
export async function startLocalServer(options: LocalServerOptions = {}) {
  const { port = 0, host = '127.0.0.1', dataDir, quiet, ...replaced } = options;
  const store = replaced.store ?? (await openLocalStore(dataDir));
  const outbox = createOutbox({ dataDir, quiet });
  const context: ServerContext = {
    store,
    now: () => new Date(),
    deletionLog: memoryDeletionLog(),
    accountLimitBytes: DEFAULT_ACCOUNT_LIMIT_MB * 1e6,
    mailer: outbox,
    purchaseVerifier: {
      paidUntil: receipt => Promise.resolve(receipt.startsWith('local:') ? FOR_GOOD : null),
    },
    priceFeeds: createSamplePrices(dataDir),
    adviser: createAdviser(),
    ...replaced,
  };
  // A data folder is only ever moved whole.
  await adoptDatabase(context);

  const { app, serve } = await buildApp(context, {
    logLevel: quiet ? 'silent' : 'error',
    forceCloseConnections: true,
  });
  const faults = addFaults(app, store.changes.endWaits);
  serve(devRoutes.faults, ({ body }) => {
    faults.set(body);
    return Promise.resolve();
  });
  serve(devRoutes.premium, async ({ caller, body }) => {
    await store.accounts.update(caller.user.id, { premiumUntil: body.active ? FOR_GOOD : null });
    return readUserRecord(store, caller.user.id, context.now());
  });

  const close = () => app.close().then(store.close);
  try {
    return { url: await app.listen({ port, host }), outbox, faults, close };
  } catch (error) {
    await close();
    throw error;
  }
}

export type LocalServer = Awaited<ReturnType<typeof startLocalServer>>;
