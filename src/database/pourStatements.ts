import type { PourContent } from '../models/pour';
import { normalizeText } from '../utils/textNormalization';
import { buildPhotoStatements } from './photoRepository';
import { buildRecipeStatements } from './recipeStatements';
import { createRawSql, joinSql, sql } from './sql';
import type { SqlStatement, SqlValue } from './sqlDriver';
import { buildTagLinkStatements } from './tagRepository';

const SORT_KEY_DIGIT_COUNT = 10;

/** Pads numbers with zeros, so that "Reef 2" sorts before "Reef 10". */
function getTitleSortKey(title: string): string {
  return normalizeText(title).replace(/\d+/g, digits => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

function getColumnValues(content: PourContent, timestamp: number): Record<string, SqlValue> {
  return {
    attempt_group_id: content.attemptGroupId,
    title: content.title,
    title_sort_key: getTitleSortKey(content.title),
    pour_date: content.pourDate,
    rating: content.rating,
    technique_id: content.techniqueId,
    surface_type: content.surface.type,
    surface_shape: content.surface.shape,
    unit: content.surface.unit,
    width: content.surface.width,
    height: content.surface.height,
    diameter: content.surface.diameter,
    depth: content.surface.depth,
    notes: content.notes,
    // Normalized search text has no line feed, so a match cannot span the two fields.
    search_key: `${normalizeText(content.title)}\n${normalizeText(content.notes)}`,
    updated_at: timestamp,
  };
}

function buildPourUpsert(content: PourContent, timestamp: number): SqlStatement {
  const columnValues = getColumnValues(content, timestamp);
  const columnNames = Object.keys(columnValues);
  const assignments = columnNames.map(name => `${name} = excluded.${name}`);
  return sql`INSERT INTO pour (id, created_at, ${createRawSql(columnNames.join(', '))})
             VALUES (${content.id}, ${timestamp}, ${joinSql(Object.values(columnValues))})
             ON CONFLICT (id) DO UPDATE SET ${createRawSql(assignments.join(', '))}`;
}

/** Stores `content`, retaining an existing pour's sale and `created_at`. Its paints and tags must exist. */
export function buildPourStatements(content: PourContent, timestamp: number): SqlStatement[] {
  return [
    buildPourUpsert(content, timestamp),
    ...buildPhotoStatements(content.id, content.photos),
    ...buildRecipeStatements(content.id, content.recipe),
    ...buildTagLinkStatements(content.id, content.tags),
  ];
}
