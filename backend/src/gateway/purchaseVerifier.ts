export interface PurchaseVerifier {
  /** When the subscription ends, or `null` unless the receipt is good and is this user's. */
  paidUntil(receipt: string, userId: string): Promise<Date | null>;
}

/** Until a store's verifier is supplied, premium comes only from the operator's command. */
export const refusingVerifier: PurchaseVerifier = { paidUntil: () => Promise.resolve(null) };
