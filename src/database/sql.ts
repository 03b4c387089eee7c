import type { SqlDriver, SqlStatement, SqlValue } from './sqlDriver';

type SqlPart = SqlValue | SqlStatement;

function toFragment(part: SqlPart): SqlStatement {
  return typeof part === 'object' && part !== null ? part : { sql: '?', parameters: [part] };
}

/** A template tag. An interpolated value becomes a bound parameter, and an interpolated statement is inlined. */
export function sql(texts: TemplateStringsArray, ...parts: SqlPart[]): SqlStatement {
  const fragments = parts.map(toFragment);
  return {
    sql: texts.map((text, index) => text + (fragments[index]?.sql ?? '')).join(''),
    parameters: fragments.flatMap(fragment => fragment.parameters),
  };
}

export function joinSql(parts: readonly SqlPart[], separator = ', '): SqlStatement {
  const fragments = parts.map(toFragment);
  return {
    sql: fragments.map(fragment => fragment.sql).join(separator),
    parameters: fragments.flatMap(fragment => fragment.parameters),
  };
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
