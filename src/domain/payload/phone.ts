import { percentDecode, percentEncode, queryValues, splitOnce } from '../link/query';
import type { PayloadOf, Sms } from './types';

/** Digits with what people write between them, and the letters of a vanity number or an extension. */
const NUMBER = /^[+*#(\d][\d\s+*#().,;/=a-z-]*$/i;
const isNumber = (text: string): boolean => NUMBER.test(text) && /\d/.test(text) && !/[\r\n]/.test(text);

export function parseTel(rest: string): PayloadOf<'phone'> | null {
  const [written, ...parameters] = percentDecode(splitOnce(rest.replace(/^\/\//, ''), '?')[0]).split(';');
  const extension = parameters.find(parameter => /^(?:ext=)?\d+$/i.test(parameter));
  const number = written.trim() + (extension ? `;${extension}` : '');
  return isNumber(number) ? { type: 'phone', number } : null;
}

/** Takes `number:text`, `number?body=text`, and the `&body=` and `;body=` that were written for iPhones. */
export function parseSms(rest: string): Sms | null {
  const [, written, separator, tail] = /^(?:\/\/)?([^:?&]*?)(?:([:?&]|;(?=body=))(.*))?$/is.exec(rest) ?? [];
  const number = percentDecode(written).trim();
  const body = separator === ':' ? tail : queryValues(tail ?? '')('body');
  return (number ? isNumber(number) : body) ? { type: 'sms', number, body } : null;
}

/** Such a number makes the dialler act, for example by forwarding all calls. After a pause, `#` is only a key press. */
export function isServiceCode(number: string): boolean {
  return /[*#]/.test(number.split(/[,;]/, 1)[0]);
}

/** A message to a short number can be charged for, or start a subscription. */
export function isShortCode(numbers: string): boolean {
  return numbers.split(/[,;]/).some(number => /^\d{3,6}$/.test(number.replace(/\D/g, '')));
}

const dialable = (number: string): string =>
  number
    .replace(/(^\+\d{1,3}\s*)\(0\)/, '$1')
    .replace(/;(?:ext=)?|\s(?:ext\.?|x)\s*(?=\d)/gi, ',')
    .replace(/[^\d+*#,a-z]/gi, '')
    .replace(/#/g, '%23');

export function writeTel(number: string): string {
  return `tel:${dialable(number)}`;
}

export function writeSms({ number, body }: Sms): string {
  return `sms:${dialable(number)}${body ? `?body=${percentEncode(body)}` : ''}`;
}
