import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import Papa from 'papaparse';
import { entry } from '../../../test/core/sqlite';
import { toCsv, toJson } from './exportFile';
import { fromJson } from './importFile';
import { judgementOf } from './record';

const SAVED = readFileSync('src/domain/history/fixtures/export-1.json', 'utf8');
const { records } = JSON.parse(SAVED);
const record = (text: string, name = '') => ({
  ...entry(1, text, { name }).facts,
  ...judgementOf(entry(1, text).description),
});

test.each([
  ['as exported', Buffer.from(SAVED)],
  ['with a byte-order mark and CRLF', Buffer.from(`\ufeff${SAVED.replaceAll('\n', '\r\n')}`)],
  ['as UTF-16', Buffer.from(`\ufeff${SAVED}`, 'utf16le')],
  ['on one line', Buffer.from(JSON.stringify(JSON.parse(SAVED)))],
])('an export of version 1 imports whole, %s', (_, bytes) => {
  expect(fromJson(bytes)).toEqual({ records });
});

test.each([
  [{ refusal: 'encoding' }, Buffer.from(SAVED, 'latin1')],
  [{ refusal: 'notJson' }, Buffer.from(SAVED.slice(0, 200))],
  [{ refusal: 'notExport' }, Buffer.from('[]')],
  [{ refusal: 'newer' }, Buffer.from(SAVED.replace('"version": 1', '"version": 2'))],
  [{ refusal: 'badRecord', number: 2, field: 'format' }, Buffer.from(SAVED.replace('UPCA', 'UPCZ'))],
])('an import is refused with %j', (refusal, bytes) => {
  expect(fromJson(bytes)).toEqual(refusal);
});

test('any text survives export and import', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect(fromJson(Buffer.from(toJson([record(text)])))).toMatchObject({ records: [{ rawText: text }] });
    }),
  );
});

test('in CSV no cell runs as a formula, and Korean and leading zeros stay', () => {
  const texts = ['=1+1', ' @SUM(A1)\nmore', '+49 30', '042100008715', '한글, "a";b'];
  const csv = toCsv(texts.map(text => record(text, text)));
  const rows = Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
  const expected = ["'=1+1", "' @SUM(A1)\nmore", "'+49 30", "'042100008715", '한글, "a";b'];
  expect([csv[0], rows.map(row => row.rawText), rows.map(row => row.name)]).toEqual(['\ufeff', expected, expected]);
});
