import type { User } from '@evcek/core';
import type { Adviser } from '../gateway/adviser';
import type { Mailer } from '../gateway/mailer';
import type { PriceFeeds } from '../gateway/priceFeeds';
import type { PurchaseVerifier } from '../gateway/purchaseVerifier';
import type { Store } from '../repository/store';

/** All that the server's services are built from. */
export interface ServerContext {
  store: Store;
  now: () => Date;
  mailer: Mailer;
  purchaseVerifier: PurchaseVerifier;
  priceFeeds: PriceFeeds;
  adviser: Adviser;
}

/** Who is asking, as their session shows. */
export interface Caller {
  user: User;
  sessionHash: string;
}
