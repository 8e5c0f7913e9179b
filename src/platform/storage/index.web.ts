import { wrap } from 'comlink';
import { HELD_ELSEWHERE, type Sql, type Storage } from './port';
import SqliteWorker from './worker.web?worker';

const SETTINGS_KEY = 'offline-qr-settings';
/** A page that has just been reloaded holds its lock a moment longer. */
const LOCK_PATIENCE_MS = 400;

let holdsLock = false;

/** Holds the lock until the tab closes. */
function takeLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    const hold = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request('history', { signal: AbortSignal.timeout(LOCK_PATIENCE_MS) }, hold)
      .catch(() => reject(new Error(HELD_ELSEWHERE)));
  });
}

export const storage: Storage = {
  async openDatabase() {
    if (!holdsLock) await takeLock();
    holdsLock = true;
    const remote = wrap<Sql>(new SqliteWorker());
    return {
      query: (sql, parameters) => remote.query(sql, parameters),
      transact: commands => remote.transact(commands),
    };
  },
  readSettings: () => localStorage.getItem(SETTINGS_KEY),
  writeSettings: json => localStorage.setItem(SETTINGS_KEY, json),
};
