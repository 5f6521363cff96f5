import type { ServiceContext } from '../context';
import { createIndexService } from './indexService';
import { createLeaseService } from './leaseService';
import { createPropertyService } from './propertyService';

export const createPropertyServices = (context: ServiceContext) => ({
  priceIndex: createIndexService(context),
  properties: createPropertyService(context),
  leases: createLeaseService(context),
});
