// SQLite on the browser's private file system, whose synchronous handles exist only in workers.
import startSqlite from '@sqlite.org/sqlite-wasm';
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
      for (const [sql, bind] of commands) database.exec({ sql, bind: bind.length > 0 ? bind : undefined });
    });
  },
};

expose(connection);
