import type { ServiceContext } from '../context';
import type { LedgerServices } from '../ledger';
import { createIndexService } from './indexService';
import { createLeaseService } from './leaseService';
import { createPropertyService } from './propertyService';

export const createPropertyServices = (context: ServiceContext, _books?: LedgerServices) => ({
  priceIndex: createIndexService(context),
  properties: createPropertyService(context),
  leases: createLeaseService(context),
});
