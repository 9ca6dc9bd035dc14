import { TaskQueue } from '../taskQueue';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database object that the app uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export type SqlExecutor = Pick<SqliteConnection, 'runAsync' | 'getAllAsync'>;

/**
 * Opens and migrates SQLite on first use, and runs one operation at a time. On a shared
 * connection, a concurrent statement would otherwise join another caller's open transaction.
 */
export class Database implements SqlExecutor {
  private connection: SqliteConnection | null = null;
  private readonly operationQueue = new TaskQueue();
  private areWritesSuspended = false;

  constructor(
    private readonly openConnection: () => Promise<SqliteConnection>,
    private readonly migrations: readonly string[],
  ) {}

  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }> {
    return this.enqueueWrite((connection) => connection.runAsync(sql, parameters));
  }

  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    return this.enqueueOperation((connection) => connection.getAllAsync<Row>(sql, parameters));
  }

  /** `task` must use only `transaction`: a call on this object would wait for `task` forever. */
  runTransaction(task: (transaction: SqlExecutor) => Promise<void>): Promise<void> {
    return this.enqueueWrite((connection) =>
      connection.withTransactionAsync(() => task(connection)),
    );
  }

  /** Rejects each later `runAsync` and `runTransaction` until `resumeWrites`. */
  suspendWrites(): void {
    this.areWritesSuspended = true;
  }

  resumeWrites(): void {
    this.areWritesSuspended = false;
  }

  /** Empties every table, then rewrites the file so that no deleted row remains in a free page. */
  deleteAllRows(): Promise<void> {
    return this.enqueueOperation(async (connection) => {
      const tables = await connection.getAllAsync<{ name: string }>(
        "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
        [],
      );
      const statements = tables.map(({ name }) => `DELETE FROM "${name}";`).join('');
      await connection.withTransactionAsync(() =>
        connection.execAsync(`PRAGMA defer_foreign_keys = ON; ${statements}`),
      );
      await connection.execAsync('VACUUM');
    });
  }

  private enqueueWrite<Result>(
    operation: (connection: SqliteConnection) => Promise<Result>,
  ): Promise<Result> {
    return this.areWritesSuspended
      ? Promise.reject(new Error('Writes are suspended by a data deletion.'))
      : this.enqueueOperation(operation);
  }

  private enqueueOperation<Result>(
    operation: (connection: SqliteConnection) => Promise<Result>,
  ): Promise<Result> {
    return this.operationQueue.enqueueTask(async () => {
      this.connection ??= await this.openMigratedConnection();
      return operation(this.connection);
    });
  }

  private async openMigratedConnection(): Promise<SqliteConnection> {
    const connection = await this.openConnection();
    await connection.execAsync('PRAGMA foreign_keys = ON');
    const [versionRow] = await connection.getAllAsync<{ user_version: number }>(
      'PRAGMA user_version',
      [],
    );
    let schemaVersion = versionRow?.user_version ?? 0;
    for (const migration of this.migrations.slice(schemaVersion)) {
      schemaVersion += 1;
      const sql = `${migration}; PRAGMA user_version = ${schemaVersion}`;
      await connection.withTransactionAsync(() => connection.execAsync(sql));
    }
    return connection;
  }
}
