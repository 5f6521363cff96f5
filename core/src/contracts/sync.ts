import { z } from 'zod';
import { idSchema, instantSchema } from '../model/fields';
import { KIND_NAMES } from '../model/kinds';

export const syncRowSchema = z.object({
  space: idSchema,
  kind: z.enum(KIND_NAMES),
  id: idSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
  data: z.unknown(),
  createdBy: idSchema.nullish(),
});
