import { z } from 'zod';
import { daySchema } from './fields';

export const assetClassSchema = z.enum(['property', 'gold', 'fx', 'stock', 'fund', 'crypto']);
export type AssetClass = z.infer<typeof assetClassSchema>;

export const holdingSchema = z.object({ assetClass: assetClassSchema });
export type Holding = z.infer<typeof holdingSchema>;

export const snapshotSchema = z.object({ date: daySchema });
export type Snapshot = z.infer<typeof snapshotSchema>;
