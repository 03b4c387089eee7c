import * as z from 'zod';
import { idSchema, timestampSchema } from '../fields';
import { paintSchema } from '../paint';
import { pourSchema, type Pour } from '../pour';
import { MAX_LINE_COUNT, recipeSchema, type RecipeLine } from '../recipe';
import { settingsSchema } from '../settings';
import { MAX_TAG_COUNT, tagSchema } from '../tag';
import { techniqueSchema } from '../technique';

// docs/backup.md describes this format. A change to any schema used here needs a new MANIFEST_VERSION.
export const MANIFEST_FORMAT = 'art-pour-logbook-backup';
export const MANIFEST_VERSION = 1;
export const MANIFEST_FILE_NAME = 'logbook.json';

export const MAX_MANIFEST_BYTE_COUNT = 100_000_000;
export const MAX_MANIFEST_POUR_COUNT = 20_000;

const [paintLineSchema, nonPaintLineSchema] = recipeSchema.shape.lines.element.options;

const manifestLineSchema = z.discriminatedUnion('kind', [
  paintLineSchema.omit({ paint: true }).extend({ paintId: idSchema }),
  nonPaintLineSchema,
]);

const manifestPourSchema = pourSchema.omit({ tags: true }).extend({
  tagIds: z.array(idSchema).max(MAX_TAG_COUNT),
  recipe: recipeSchema.extend({ lines: z.array(manifestLineSchema).max(MAX_LINE_COUNT) }),
});

export const manifestSchema = z.object({
  format: z.literal(MANIFEST_FORMAT),
  version: z.literal(MANIFEST_VERSION),
  createdAt: timestampSchema.max(Date.UTC(9999, 0)),
  settings: settingsSchema,
  techniques: z.array(techniqueSchema),
  paints: z.array(paintSchema),
  tags: z.array(tagSchema),
  pours: z.array(manifestPourSchema),
});

export type ManifestLine = z.infer<typeof manifestLineSchema>;
export type ManifestPour = z.infer<typeof manifestPourSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

function toManifestLine(line: RecipeLine): ManifestLine {
  if (line.kind !== 'paint') return line;
  const { paint, ...values } = line;
  return { ...values, paintId: paint.id };
}

export function toManifestPour({ tags, recipe, ...values }: Pour): ManifestPour {
  return {
    ...values,
    tagIds: tags.map(tag => tag.id),
    recipe: { lines: recipe.lines.map(toManifestLine), mixes: recipe.mixes },
  };
}
