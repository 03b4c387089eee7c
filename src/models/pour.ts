import * as z from 'zod';
import { createTextSchema, dateSchema, idSchema, TEXT_RULES, timestampSchema } from './fields';
import { MAX_PHOTO_COUNT, photoSchema } from './photo';
import { getSwatchHexes, recipeSchema } from './recipe';
import { saleSchema } from './sale';
import { surfaceSchema } from './surface';
import { MAX_TAG_COUNT, tagSchema } from './tag';

export const MAX_RATING = 5;
export const RATINGS = [1, 2, 3, 4, 5] as const;

/** The values that the wizard edits and saves. */
export const pourContentSchema = z.object({
  id: idSchema,
  /** Shared by a pour and its repeats. An original pour uses its own id. */
  attemptGroupId: idSchema,
  title: createTextSchema(TEXT_RULES.title),
  pourDate: dateSchema,
  rating: z.int().min(1).max(MAX_RATING),
  techniqueId: idSchema,
  /** The first photo is the cover. */
  photos: z.array(photoSchema).max(MAX_PHOTO_COUNT),
  recipe: recipeSchema,
  surface: surfaceSchema,
  notes: createTextSchema(TEXT_RULES.notes),
  tags: z.array(tagSchema).max(MAX_TAG_COUNT),
});

export const pourSchema = pourContentSchema.extend({
  /** Null while the pour is available. */
  sale: saleSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type PourContent = z.infer<typeof pourContentSchema>;
export type Pour = z.infer<typeof pourSchema>;
export type PourDetail = Pour & { techniqueName: string };

/** The cover photo, and the paint colors that are displayed when there is none. */
export type Cover = { coverFileName: string | null; swatchHexes: string[] };

/** The values on a gallery card. */
export type PourSummary = Pick<Pour, 'id' | 'title' | 'rating' | 'pourDate'> & Cover & { isSold: boolean };

export function getCover({ photos, recipe }: Pick<Pour, 'photos' | 'recipe'>): Cover {
  return { coverFileName: photos[0]?.fileName ?? null, swatchHexes: getSwatchHexes(recipe.lines) };
}

export function getPhotoFileNames(pours: Pour[]): Set<string> {
  return new Set(pours.flatMap(pour => pour.photos.map(photo => photo.fileName)));
}
