import type { PortNeeds, Ports } from '@evcek/frontend/src/services/ports';
import { createPorts as createReleasePorts } from '@evcek/adapters/src';
import { createLocalBilling } from './localBilling';

/** In development a phone really rings, and buys from the local `Billing`. */
export const createPorts = (needs: PortNeeds): Ports => ({
  ...createReleasePorts(needs),
  billing: createLocalBilling(needs),
});
