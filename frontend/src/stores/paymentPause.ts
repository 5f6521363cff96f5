import { create } from 'zustand';

const DOUBLE_TAP_MS = 600;

export const usePaymentPause = create(() => ({ paused: false }));

/** Once a payment is ticked, the next one takes its place under the finger. A double tap must not pay both. */
export function pausePayments() {
  usePaymentPause.setState({ paused: true });
  setTimeout(() => usePaymentPause.setState({ paused: false }), DOUBLE_TAP_MS);
}
