import type { PortNeeds, Ports } from '@evcek/frontend/src/services/ports';
import { createPhoneNotifier } from './phoneNotifier';

/** The ports of a release. It sells nothing until a store's `Billing` is added here. */
export const createPorts = (needs: PortNeeds): Ports => ({
  billing: null,
  notifier: createPhoneNotifier(needs),
});
