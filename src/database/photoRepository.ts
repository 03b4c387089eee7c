import type { Photo } from '../models/photo';
import { buildPourRowIdQuery } from './pourRowStatements';
import { selectRequiredRow, selectRows, sql } from './sql';
import type { SqlDriver, SqlStatement } from './sqlDriver';

/** Replaces the photo rows of `pourId`. */
export function buildPhotoStatements(pourId: string, photos: Photo[]): SqlStatement[] {
  const pourRowId = buildPourRowIdQuery(pourId);
  const inserts = photos.map(
    ({ id, fileName, width, height }, position) =>
      sql`INSERT INTO photo (pour_row_id, position, id, file_name, width, height)
          VALUES (${pourRowId}, ${position}, ${id}, ${fileName}, ${width}, ${height})`,
  );
  return [sql`DELETE FROM photo WHERE pour_row_id = ${pourRowId}`, ...inserts];
}

export async function listAllPhotoFileNames(database: SqlDriver): Promise<string[]> {
  // Startup calls this, and one JSON value is faster to transfer than one row for each photo.
  const { json } = await selectRequiredRow<{ json: string }>(
    database,
    sql`SELECT json_group_array(DISTINCT file_name) AS json FROM photo`,
  );
  return JSON.parse(json);
}

/** Returns the names of the files that `pourId` references and no other pour does. */
export async function listExclusivePhotoFileNames(database: SqlDriver, pourId: string): Promise<string[]> {
  const rows = await selectRows<{ fileName: string }>(
    database,
    sql`SELECT file_name AS fileName
          FROM photo
         WHERE pour_row_id = ${buildPourRowIdQuery(pourId)}
           AND NOT EXISTS (SELECT 1 FROM photo AS other
                            WHERE other.file_name = photo.file_name AND other.pour_row_id <> photo.pour_row_id)`,
  );
  return rows.map(row => row.fileName);
}
