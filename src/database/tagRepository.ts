import type { Tag, TagSummary } from '../models/tag';
import { collapseWhitespace, normalizeText } from '../utils/textNormalization';
import { buildPourRowIdQuery, buildPourTimestampUpdate } from './pourRowStatements';
import { selectOptionalRow, selectRows, sql } from './sql';
import type { SqlDriver, SqlStatement } from './sqlDriver';

export type RenameTagResult = { status: 'saved' } | { status: 'duplicate'; existingTag: Tag };
export type TagMerge = { sourceId: string; targetId: string };

function buildTagRowIdQuery(tagId: string): SqlStatement {
  return sql`(SELECT row_id FROM tag WHERE id = ${tagId})`;
}

function buildTagPoursQuery(tagId: string): SqlStatement {
  return sql`(SELECT pour_row_id FROM pour_tag WHERE tag_row_id = ${buildTagRowIdQuery(tagId)})`;
}

/** Inserts `tag`, unless its id or normalized name exists. */
export function buildTagInsert({ id, name }: Tag): SqlStatement {
  return sql`INSERT INTO tag (id, name, name_key) VALUES (${id}, ${name}, ${normalizeText(name)})
             ON CONFLICT DO NOTHING`;
}

export function buildTagUpsert({ id, name }: Tag): SqlStatement {
  return sql`INSERT INTO tag (id, name, name_key) VALUES (${id}, ${name}, ${normalizeText(name)})
             ON CONFLICT (id) DO UPDATE SET name = excluded.name, name_key = excluded.name_key`;
}

/** Replaces the tag links of `pourId`. Each tag resolves by id, then by name, and is linked once. */
export function buildTagLinkStatements(pourId: string, tags: Tag[]): SqlStatement[] {
  const pourRowId = buildPourRowIdQuery(pourId);
  const inserts = tags.map(
    (tag, position) =>
      sql`INSERT INTO pour_tag (pour_row_id, position, tag_row_id)
          VALUES (${pourRowId}, ${position}, COALESCE(
            ${buildTagRowIdQuery(tag.id)},
            (SELECT row_id FROM tag WHERE name_key = ${normalizeText(tag.name)})))
          ON CONFLICT DO NOTHING`,
  );
  return [sql`DELETE FROM pour_tag WHERE pour_row_id = ${pourRowId}`, ...inserts];
}

/** Returns every tag, ordered by name. */
export function listTags(database: SqlDriver): Promise<TagSummary[]> {
  return selectRows<TagSummary>(
    database,
    sql`SELECT id, name, (SELECT COUNT(*) FROM pour_tag WHERE tag_row_id = tag.row_id) AS pourCount
          FROM tag
         ORDER BY name_key`,
  );
}

export async function renameTag(database: SqlDriver, { id, name }: Tag): Promise<RenameTagResult> {
  const nameKey = normalizeText(name);
  const existingTag = await selectOptionalRow<Tag>(
    database,
    sql`SELECT id, name FROM tag WHERE name_key = ${nameKey} AND id <> ${id}`,
  );
  if (existingTag) return { status: 'duplicate', existingTag };

  await database.executeTransaction([
    sql`UPDATE tag SET name = ${collapseWhitespace(name)}, name_key = ${nameKey} WHERE id = ${id}`,
  ]);
  return { status: 'saved' };
}

/** Links the target to every pour that has the source, and deletes the source. */
export async function mergeTags(
  database: SqlDriver,
  { sourceId, targetId }: TagMerge,
  timestamp: number,
): Promise<void> {
  if (sourceId === targetId) throw new Error('mergeTags requires sourceId to differ from targetId');
  await database.executeTransaction([
    buildPourTimestampUpdate(buildTagPoursQuery(sourceId), timestamp),
    sql`UPDATE pour_tag SET tag_row_id = ${buildTagRowIdQuery(targetId)}
         WHERE tag_row_id = ${buildTagRowIdQuery(sourceId)}
           AND pour_row_id NOT IN ${buildTagPoursQuery(targetId)}`,
    sql`DELETE FROM tag WHERE id = ${sourceId}`,
  ]);
}

export function deleteTag(database: SqlDriver, tagId: string, timestamp: number): Promise<void> {
  return database.executeTransaction([
    buildPourTimestampUpdate(buildTagPoursQuery(tagId), timestamp),
    sql`DELETE FROM tag WHERE id = ${tagId}`,
  ]);
}
