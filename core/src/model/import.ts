import { z } from 'zod';
import { daySchema, idSchema } from './fields';

/** One file that was imported. */
export const importBatchSchema = z.object({ date: daySchema });

/** One line of such a file, under an id that the same line gives on any phone. */
export const importLineSchema = z.object({ batchId: idSchema });
