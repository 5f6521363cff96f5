import type { User } from '@evcek/core';
import type { Adviser } from '../gateway/adviser';
import type { DeletionLog } from '../gateway/deletionLog';
import type { IndexFeed } from '../gateway/feeds/indexFeed';
import type { Mailer } from '../gateway/mailer';
import type { PriceFeeds } from '../gateway/priceFeeds';
import type { PurchaseVerifier } from '../gateway/purchaseVerifier';
import type { Overview } from '../repository/overviewRepository';
import type { Store } from '../repository/store';

/** What the operator's commands share with the server. */
export interface StoreContext {
  store: Store;
  deletionLog: DeletionLog;
  now: () => Date;
}

/** All that the server's services are built from. */
export interface ServerContext extends StoreContext {
  /** For an account's own rows and its household's together. */
  accountLimitBytes: number;
  mailer: Mailer;
  purchaseVerifier: PurchaseVerifier;
  priceFeeds: PriceFeeds;
  indexFeed?: IndexFeed;
  adviser: Adviser;
}

/** Who is asking, as their session shows. */
export interface Caller {
  user: User;
  sessionHash: string;
  /** Their account as the request found it, and when, by `performance.now()`. */
  account: Overview;
  foundAt: number;
  /** The highest format that their app knows. */
  format: number;
}
