import { percentDecode, percentEncode, queryValues, splitOnce } from '../link/query';
import type { Otp } from './types';

const PARAMETERS = ['secret', 'issuer', 'algorithm', 'digits', 'period', 'counter', 'data'];

export function parseOtp(rest: string): Otp | null {
  const [path, query] = splitOnce(rest, '?');
  const value = queryValues(query, true);
  const written = /^\/\/\w+(?:\/(.*))?$/s.exec(path);
  if (!written || !value('secret')) return null;
  // The label is split before it is decoded where it can be: an issuer may hold an encoded colon.
  const label = written[1] ?? '';
  const [first, second] = label.includes(':')
    ? splitOnce(label, ':').map(percentDecode)
    : splitOnce(percentDecode(label), ':');
  return {
    type: 'otp',
    issuer: value('issuer') || (second ? first.trim() : ''),
    account: (second || first).trim(),
    isExport: false,
  };
}

export function parseOtpExport(rest: string): Otp | null {
  return queryValues(splitOnce(rest, '?')[1])('data') ? { type: 'otp', issuer: '', account: '', isExport: true } : null;
}

/** The link for an authenticator, less parameters such as `image`, which would make it fetch an address. */
export function writeOtp(text: string, { issuer, account, isExport }: Otp): string {
  const [path, query] = splitOnce(text.trim(), '?');
  const value = queryValues(query);
  const parameters = PARAMETERS.map(name => [name, percentEncode(name === 'issuer' ? issuer : value(name))]).filter(
    ([, given]) => given,
  );
  const label = [issuer, account].filter(Boolean).map(percentEncode).join(':');
  const start = isExport
    ? 'otpauth-migration://offline'
    : `otpauth://${/\/\/(\w+)/.exec(path)?.[1].toLowerCase()}/${label}`;
  return `${start}?${parameters.map(pair => pair.join('=')).join('&')}`;
}
