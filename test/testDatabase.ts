/* eslint-disable @typescript-eslint/require-await -- sql.js is synchronous and the interface is not. */
import initSqlJs from 'sql.js';

import { Database, type SqliteConnection, type SqlValue } from '../src/services/database/database';
import { migrations } from '../src/services/database/migrations';

/** Opens an in-memory SQLite database behind the interface of expo-sqlite. */
export async function openTestConnection(): Promise<SqliteConnection> {
  const sqlite = new (await initSqlJs()).Database();
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => ({
      changes: sqlite.run(sql, parameters).getRowsModified(),
    }),
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = sqlite.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    async withTransactionAsync(task) {
      sqlite.run('BEGIN');
      try {
        await task();
        sqlite.run('COMMIT');
      } catch (error) {
        sqlite.run('ROLLBACK');
        throw error;
      }
    },
  };
}

export function createTestDatabase() {
  return new Database(openTestConnection, migrations);
}
