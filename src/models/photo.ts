import * as z from 'zod';
import { idSchema } from './fields';

export const MAX_PHOTO_COUNT = 5;

export const photoSchema = z.object({
  id: idSchema,
  /** Resolved to a path at run time, because the iOS container path changes between app updates. */
  fileName: z.string().regex(/^[a-z0-9][a-z0-9-]{0,63}\.jpg$/),
  width: z.int().positive(),
  height: z.int().positive(),
});

export type Photo = z.infer<typeof photoSchema>;
