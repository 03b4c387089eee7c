import type { SqlDriver, SqlStatement, SqlValue } from './sqlDriver';

type SqlPart = SqlValue | SqlStatement;

function appendPart(statement: SqlStatement, part: SqlPart): void {
  if (typeof part === 'object' && part !== null) {
    statement.sql += part.sql;
    statement.parameters.push(...part.parameters);
  } else {
    statement.sql += '?';
    statement.parameters.push(part);
  }
}

/** A template tag that binds each interpolated value as a parameter, and inlines each nested statement. */
export function sql(texts: TemplateStringsArray, ...parts: SqlPart[]): SqlStatement {
  const statement = createRawSql('');
  parts.forEach((part, index) => {
    statement.sql += texts[index];
    appendPart(statement, part);
  });
  statement.sql += texts[parts.length];
  return statement;
}

export function joinSql(parts: readonly SqlPart[], separator = ', '): SqlStatement {
  const statement = createRawSql('');
  parts.forEach((part, index) => {
    if (index > 0) statement.sql += separator;
    appendPart(statement, part);
  });
  return statement;
}

/** `text` is executed as SQL, so it must never contain user input. */
export function createRawSql(text: string): SqlStatement {
  return { sql: text, parameters: [] };
}

export function selectRows<Row>(database: SqlDriver, query: SqlStatement): Promise<Row[]> {
  return database.selectRows<Row>(query.sql, query.parameters);
}

export async function selectOptionalRow<Row>(database: SqlDriver, query: SqlStatement): Promise<Row | null> {
  const [row] = await selectRows<Row>(database, query);
  return row ?? null;
}

export async function selectRequiredRow<Row>(database: SqlDriver, query: SqlStatement): Promise<Row> {
  const row = await selectOptionalRow<Row>(database, query);
  if (row === null) throw new Error(`Query returned no rows: sql=${query.sql}`);
  return row;
}
