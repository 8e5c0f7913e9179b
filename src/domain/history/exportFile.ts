import Papa from 'papaparse';
import type { RecordFacts, ScanRecord } from './record';

export const EXPORT_KIND = 'offline-qr-history';
export const EXPORT_VERSION = 1;

/** Everything that an import needs. Verdicts are left out, since an import judges each code afresh. */
export function toJson(records: ScanRecord[]): string {
  const facts = records.map(
    ({ id, source, format, rawText, symbology, bytes, createdAt, openedAt, name, pinned }): RecordFacts => {
      return { id, source, format, rawText, symbology, bytes, createdAt, openedAt, name, pinned };
    },
  );
  return `${JSON.stringify({ kind: EXPORT_KIND, version: EXPORT_VERSION, records: facts }, null, 1)}\n`;
}

const COLUMNS = [
  'createdAt',
  'name',
  'rawText',
  'payloadType',
  'format',
  'verdict',
  'findings',
  'source',
  'openedAt',
  'pinned',
] as const;

/** A cell that a spreadsheet would run, or turn into a number and so lose leading zeros and late digits. */
const NOT_PLAIN_TEXT = /^\s*[=+\-@＝＋－＠]|^[\t\r]|^[\d\s.,:/e+-]+$/i;

/** For spreadsheets. The byte-order mark makes Excel read it as UTF-8. */
export function toCsv(records: ScanRecord[]): string {
  const data = records.map(record => COLUMNS.map(column => String(record[column] ?? '')));
  // Quotes keep a semicolon from starting a new cell where that is the list separator.
  return `\ufeff${Papa.unparse({ fields: [...COLUMNS], data }, { quotes: true, escapeFormulae: NOT_PLAIN_TEXT })}\r\n`;
}
