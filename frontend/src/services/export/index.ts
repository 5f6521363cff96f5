import type { ServiceContext } from '../context';

export function createExportServices(_context: ServiceContext) {
  return {};
}
