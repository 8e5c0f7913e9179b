import { open, Storage as KeyValues } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';
import type { SqlRow, Storage } from './port';

/** On iOS this is Library/Private, which the app delegate creates and excludes from backup. */
const FOLDER = Platform.OS === 'ios' ? { location: 'Private' } : {};

let keyValues: KeyValues | undefined;
const settings = (): KeyValues => (keyValues ??= new KeyValues({ name: 'settings.sqlite', ...FOLDER }));

export const storage: Storage = {
  async openDatabase() {
    const database = open({ name: 'history.sqlite', ...FOLDER });
    return {
      query: async (sql, parameters) => (await database.execute(sql, parameters)).rows as SqlRow[],
      async transact(commands) {
        await database.executeBatch(
          commands.map(([sql, parameters]) => (parameters.length > 0 ? [sql, parameters] : [sql])),
        );
      },
    };
  },
  readSettings: () => settings().getItemSync('settings') ?? null,
  writeSettings: json => settings().setItemSync('settings', json),
};
