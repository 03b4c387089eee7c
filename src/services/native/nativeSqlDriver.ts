import { open, type DB, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import type { SqlDriver, SqlValue } from '../../database/sqlDriver';
import { AppError } from '../../models/errors';
import { createTaskQueue } from '../../utils/taskQueue';
import { getNativeErrorCode } from './nativeErrorCode';

const DATABASE_FILE_NAME = 'logbook.sqlite';
const SQLITE_FULL = 13;

async function openDatabase(): Promise<DB> {
  const connection = open({ name: DATABASE_FILE_NAME });
  try {
    await connection.execute('PRAGMA foreign_keys = ON');
    // SQLite reports no error when it ignores this pragma.
    const { rows } = await connection.execute('PRAGMA foreign_keys');
    const pragmaValue = rows[0]?.foreign_keys;
    if (pragmaValue !== 1) {
      throw new AppError('unexpected', `openConnection failed: foreign_keys=${pragmaValue}, expected=1`);
    }
    // A large transaction needs a statement journal, and Android 12 and earlier have no directory for it.
    await connection.execute('PRAGMA temp_store = MEMORY');
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}

export function createNativeSqlDriver(): SqlDriver {
  // op-sqlite queues transactions only, so a read could otherwise start before an earlier write.
  const enqueueTask = createTaskQueue();
  let connection: DB | null = null;

  function getConnection(): DB {
    if (!connection) throw new AppError('unexpected', 'SqlDriver was used before openConnection');
    return connection;
  }

  async function enqueueOperation<Value>(runOperation: () => Promise<Value>): Promise<Value> {
    try {
      return await enqueueTask(runOperation);
    } catch (error) {
      if (getNativeErrorCode(error) !== SQLITE_FULL) throw error;
      throw new AppError('storageFull', 'SQLite operation failed: code=SQLITE_FULL');
    }
  }

  return {
    openConnection() {
      return enqueueOperation(async () => {
        connection ??= await openDatabase();
      });
    },

    selectRows<Row>(sql: string, parameters: SqlValue[] = []) {
      return enqueueOperation(async () => {
        const { rows } = await getConnection().execute(sql, parameters);
        return rows as Row[];
      });
    },

    executeTransaction(statements) {
      return enqueueOperation(async () => {
        const batch = statements.map<SQLBatchTuple>(({ sql, parameters }) => [sql, parameters]);
        // executeBatch runs BEGIN, every statement and COMMIT in one call on a worker thread. It rethrows
        // the original error after a rollback, and rejects an empty batch.
        if (batch.length > 0) await getConnection().executeBatch(batch);
      });
    },
  };
}
