export interface Plan {
  id: string;
  term: 'month' | 'year';
  /** As the store writes it, in the buyer's own currency. */
  price: string;
}

/** The store's proof of a subscription, which the backend checks. */
export interface Entitlement {
  receipt: string;
}

/** Subscriptions, sold through the app stores' own billing. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** `null` when the buyer backs out. */
  purchase(planId: string): Promise<Entitlement | null>;
  /** Asks the store again for what its account has bought. */
  restore(): Promise<Entitlement | null>;
  /** What the device already knows, without asking the buyer anything. */
  getEntitlement(): Promise<Entitlement | null>;
}
