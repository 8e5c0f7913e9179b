// SQLite on the browser's private file system, whose synchronous handles exist only in workers.
import startSqlite, { type PreparedStatement } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { Sql, SqlRow } from './port';

// The other two file-system back ends would each start a worker that we never use.
Object.assign(globalThis, { sqlite3ApiConfig: { disable: { vfs: { opfs: true, 'opfs-wl': true } } } });

const opening = startSqlite()
  .then(sqlite => sqlite.installOpfsSAHPoolVfs({ name: 'offline-qr' }))
  .then(pool => new pool.OpfsSAHPoolDb('/history.sqlite'));

const connection: Sql = {
  query: async (sql, parameters = []) =>
    (await opening).selectObjects(sql, parameters.length > 0 ? parameters : undefined) as SqlRow[],
  async transact(commands) {
    (await opening).transaction(database => {
      // An import repeats one statement thousands of times, so each is prepared once.
      const prepared = new Map<string, PreparedStatement>();
      try {
        for (const [sql, parameters] of commands) {
          const statement = prepared.get(sql) ?? database.prepare(sql);
          prepared.set(sql, statement);
          (parameters.length > 0 ? statement.bind(parameters) : statement).stepReset();
        }
      } finally {
        prepared.forEach(statement => statement.finalize());
      }
    });
  },
};

expose(connection);
