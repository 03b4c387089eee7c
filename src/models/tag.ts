import * as z from 'zod';
import { createTextSchema, idSchema, TEXT_RULES } from './fields';

export const MAX_TAG_COUNT = 30;

export const tagSchema = z.object({ id: idSchema, name: createTextSchema(TEXT_RULES.tagName) });

export type Tag = z.infer<typeof tagSchema>;
export type TagSummary = Tag & { pourCount: number };
