import type { FilledMangoQuery } from 'rxdb/plugins/core';
import type { SqlCommand, SqlValue } from '../../platform/storage/port';
import { COLUMNS } from './table';

const sqlValue = (value: unknown): SqlValue => (typeof value === 'boolean' ? Number(value) : (value as SqlValue));

/** A `$regex` that matches exactly this text. It is the only kind that the storage takes. */
export const literalPattern = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** Deleted records are gone from the table, so RxDB's own condition on them always holds. */
const isStored = ([field]: [string, unknown]): boolean => field !== '_deleted';

function column(field: string): string {
  if (!COLUMNS.some(name => name === field)) throw new Error(`Records cannot be queried by ${field}.`);
  return field;
}

function condition(field: string, operator: string, operand: unknown): [string, SqlValue] {
  if (operator === '$eq') return [`${column(field)} IS ?`, sqlValue(operand)];
  if (operator === '$ne') return [`${column(field)} IS NOT ?`, sqlValue(operand)];
  if (operator === '$regex') return [`instr(${column(field)}, ?) > 0`, String(operand).replace(/\\(.)/gs, '$1')];
  throw new Error(`Records cannot be queried with ${operator}.`);
}

/** The WHERE clause for the few Mango operators that History uses. */
export function whereClause<Document>({ selector }: FilledMangoQuery<Document>): SqlCommand {
  const fields = Object.entries(selector).filter(isStored);
  const conditions = fields.flatMap(([field, tests]) =>
    Object.entries(tests as object).map(([operator, operand]) => condition(field, operator, operand)),
  );
  return [
    conditions.length > 0 ? `WHERE ${conditions.map(([sql]) => sql).join(' AND ')}` : '',
    conditions.map(([, value]) => value),
  ];
}

export function orderClause<Document>({ sort, limit, skip }: FilledMangoQuery<Document>): string {
  const order = sort
    .flatMap(part => Object.entries(part))
    .filter(isStored)
    .map(([field, way]) => `${column(field)} ${way === 'desc' ? 'DESC' : 'ASC'}`);
  return `ORDER BY ${order.join(', ')} LIMIT ${Number(limit ?? -1)} OFFSET ${Number(skip)}`;
}
