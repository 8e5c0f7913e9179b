import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';
import { describeCode } from '../../src/domain/describe';
import type { RecordFacts } from '../../src/domain/history/record';
import type { Sql } from '../../src/platform/storage/port';

export const newDatabaseFile = () => join(mkdtempSync(join(tmpdir(), 'offline-qr-')), 'history.sqlite');

/** The storage port over real SQLite. */
export function openSql(file: string): Sql {
  const database = new DatabaseSync(file);
  return {
    query: async (sql, parameters = []) => database.prepare(sql).all(...parameters),
    async transact(commands) {
      database.exec('BEGIN');
      try {
        for (const [sql, parameters] of commands) database.prepare(sql).run(...parameters);
        database.exec('COMMIT');
      } finally {
        if (database.isTransaction) database.exec('ROLLBACK');
      }
    },
  };
}

/** The record with this number. Higher numbers are newer. */
export function entry(number: number, rawText: string, more: Partial<RecordFacts> = {}) {
  const id = `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
  const createdAt = new Date(Date.UTC(2026, 0, 1, 0, number)).toISOString();
  const facts: RecordFacts = {
    id,
    source: 'camera',
    format: 'QR',
    rawText,
    createdAt,
    openedAt: null,
    name: '',
    pinned: false,
    ...more,
  };
  return { facts, description: describeCode({ format: facts.format, text: rawText }) };
}
