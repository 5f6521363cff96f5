import type { PortNeeds, Ports } from '@evcek/frontend/src/services/ports';
import { createLocalBilling } from './localBilling';
import { createLocalNotifier } from './localNotifier';

export const createPorts = (needs: PortNeeds): Ports => ({
  billing: createLocalBilling(needs),
  notifier: createLocalNotifier(needs),
});
