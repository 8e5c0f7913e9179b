export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;
export type SqlCommand = [sql: string, parameters: SqlValue[]];

/** One SQLite connection. Errors carry SQLite's own message. */
export interface Sql {
  query(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  /** All or nothing. Once it resolves, the changes are on disk. */
  transact(commands: SqlCommand[]): Promise<void>;
}

/** The message with which `openDatabase` rejects when another browser tab holds the database. */
export const HELD_ELSEWHERE = 'held by another tab';

/** Everything here stays on the device, outside its backups. */
export interface Storage {
  openDatabase(): Promise<Sql>;
  /** Settings lie apart from History, so that the first screen waits for nothing. */
  readSettings(): string | null;
  writeSettings(json: string): void;
}
