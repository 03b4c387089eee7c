import type { Database, SqlJsStatic, Statement } from 'sql.js';
import type { SqlDriver, SqlStatement, SqlValue } from '../src/database/sqlDriver';
import { AppError } from '../src/models/errors';

export interface SqlJsDriver extends SqlDriver {
  /** Returns the contents of the database file. */
  exportDatabase(): Uint8Array;
}

const ENABLE_FOREIGN_KEYS = 'PRAGMA foreign_keys = ON';

/** Unlike getAsObject, decodes the column names once instead of for each row. */
function readRows(statement: Statement): unknown[] {
  const columnNames = statement.getColumnNames();
  const rows = [];
  while (statement.step()) {
    const values = statement.get();
    const row: Record<string, unknown> = {};
    for (const [index, name] of columnNames.entries()) row[name] = values[index];
    rows.push(row);
  }
  return rows;
}

function runStatements(connection: Database, statements: SqlStatement[]): void {
  const preparedStatements = new Map<string, Statement>();
  try {
    for (const { sql, parameters } of statements) {
      const statement = preparedStatements.get(sql) ?? connection.prepare(sql);
      preparedStatements.set(sql, statement);
      statement.run(parameters);
    }
  } finally {
    preparedStatements.forEach(statement => statement.free());
  }
}

function rollBackTransaction(connection: Database): void {
  try {
    connection.run('ROLLBACK');
  } catch {
    // After SQLITE_FULL, SQLite may already have rolled back, which makes ROLLBACK fail.
  }
}

/** Runs SQLite in memory. `fileContents` is an existing database file. */
export function createSqlJsDriver(sqlJs: SqlJsStatic, fileContents?: Uint8Array): SqlJsDriver {
  let openedConnection: Database | null = null;

  function getConnection(): Database {
    if (!openedConnection) throw new Error('SqlDriver was used before openConnection');
    return openedConnection;
  }

  return {
    async openConnection() {
      openedConnection ??= new sqlJs.Database(fileContents).run(ENABLE_FOREIGN_KEYS);
    },

    async selectRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = getConnection().prepare(sql, parameters);
      try {
        return readRows(statement) as Row[];
      } finally {
        statement.free();
      }
    },

    async executeTransaction(statements) {
      const connection = getConnection();
      try {
        connection.run('BEGIN');
        runStatements(connection, statements);
        connection.run('COMMIT');
      } catch (error) {
        rollBackTransaction(connection);
        // sql.js exposes the SQLite message but not the result code.
        const isFull = String(error).includes('database or disk is full');
        throw isFull ? new AppError('storageFull', 'executeTransaction failed: code=SQLITE_FULL') : error;
      }
    },

    exportDatabase() {
      const contents = getConnection().export();
      // export reopens the connection, which resets its pragmas.
      getConnection().run(ENABLE_FOREIGN_KEYS);
      return contents;
    },
  };
}
