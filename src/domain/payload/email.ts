import { percentDecode, percentEncode, queryPairs, splitOnce } from '../link/query';
import { keyedFields, valueOf, valuesOf } from './keyedFields';
import type { Email } from './types';

const ADDRESS = /^[^\s@<>()[\],;:"\\]+@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+$/u;

export function isEmailAddress(text: string): boolean {
  return ADDRESS.test(text);
}

/** Takes `a@x, Name <b@y>; c@z`. */
function recipients(lists: string[]): string[] {
  const entries = lists.flatMap(list => list.split(/[,;]/));
  return entries.map(entry => (/<([^<>]*)>/.exec(entry)?.[1] ?? entry).trim()).filter(Boolean);
}

function email(to: string[], subject: string, body: string, cc: string[] = [], bcc: string[] = []): Email | null {
  const made: Email = { type: 'email', to: recipients(to), cc: recipients(cc), bcc: recipients(bcc), subject, body };
  const everyone = [...made.to, ...made.cc, ...made.bcc];
  const isSound = everyone.every(address => /^[^\s@]+@[^\s@]+$/.test(address));
  return isSound && (everyone.length > 0 || subject || body) ? made : null;
}

export function parseMailto(rest: string): Email | null {
  const [to, query] = splitOnce(rest.replace(/^\/\//, ''), '?');
  const pairs = queryPairs(query);
  const all = (wanted: string): string[] => pairs.filter(([name]) => name === wanted).map(([, value]) => value);
  return email([percentDecode(to), ...all('to')], all('subject')[0] ?? '', all('body')[0] ?? '', all('cc'), all('bcc'));
}

export function parseMatmsg(body: string): Email | null {
  const fields = keyedFields(body, /^\s*(TO|SUB|BODY):/i);
  return email(valuesOf(fields, 'TO'), valueOf(fields, 'SUB'), valueOf(fields, 'BODY'));
}

export function parseSmtp(rest: string): Email | null {
  const [to, message] = splitOnce(rest, ':');
  return email([to], ...splitOnce(message, ':'));
}

/** Only the recipients and texts that were shown go in, so a code cannot add headers of its own. */
export function writeMailto({
  to,
  cc = [],
  bcc = [],
  subject = '',
  body = '',
}: Pick<Email, 'to'> & Partial<Email>): string {
  const list = (addresses: string[]): string =>
    addresses.map(address => percentEncode(address).replace(/%40/g, '@')).join(',');
  const parameters = {
    cc: list(cc),
    bcc: list(bcc),
    subject: percentEncode(subject.replace(/[\r\n]+/g, ' ')),
    body: percentEncode(body),
  };
  const query = Object.entries(parameters)
    .filter(([, value]) => value)
    .map(pair => pair.join('='));
  return `mailto:${list(to)}${query.length > 0 ? '?' : ''}${query.join('&')}`;
}
