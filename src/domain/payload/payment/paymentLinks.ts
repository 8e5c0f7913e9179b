import { sha256 } from '@noble/hashes/sha2.js';
import { bech32, bech32m, createBase58check } from '@scure/base';
import { percentEncode, queryValues, splitOnce } from '../../link/query';
import type { Payment } from '../types';

const isAmount = (text: string): boolean => /^\d*(?:\.\d*)?$/.test(text);

export function parseUpi(rest: string): Payment | null {
  const [action, query] = splitOnce(rest, '?');
  const value = queryValues(query, true);
  const [account, amount] = [value('pa').trim(), value('am')];
  if (!/^\/\/pay\/?$/i.test(action) || !/^[\w.-]+@[\w.-]+$/.test(account) || !isAmount(amount)) return null;
  return {
    type: 'payment',
    system: 'UPI',
    payee: value('pn'),
    account,
    amount,
    currency: value('cu') || 'INR',
    reference: value('tr'),
    message: value('tn'),
  };
}

function isBitcoinAddress(address: string): boolean {
  if (/^(?:bc|tb)1/i.test(address)) return !!(/^..1q/i.test(address) ? bech32 : bech32m).decodeUnsafe(address);
  try {
    return /^\w{26,35}$/.test(address) && createBase58check(sha256).decode(address).length === 21;
  } catch {
    return false;
  }
}

export function parseBitcoin(rest: string): Payment | null {
  const [account, query] = splitOnce(rest.replace(/^\/\//, ''), '?');
  const value = queryValues(query);
  const amount = value('amount');
  // A `req-` parameter that we do not know makes the whole request invalid.
  if (!isBitcoinAddress(account) || !isAmount(amount) || /(?:^|&)req-/i.test(query)) return null;
  return {
    type: 'payment',
    system: 'Bitcoin',
    payee: value('label'),
    account,
    amount,
    currency: 'BTC',
    reference: '',
    message: value('message'),
  };
}

/** A wallet link of the fields that were shown; null for the systems that have no link form. */
export function writePaymentLink({
  system,
  payee,
  account,
  amount,
  currency,
  reference,
  message,
}: Payment): string | null {
  const query = (values: Record<string, string>): string =>
    Object.entries(values)
      .filter(([, value]) => value)
      .map(([name, value]) => `${name}=${percentEncode(value)}`)
      .join('&');
  if (system === 'UPI')
    return `upi://pay?pa=${account}&${query({ pn: payee, am: amount, cu: currency, tr: reference, tn: message })}`;
  return system === 'Bitcoin'
    ? `bitcoin:${account}?${query({ amount, label: payee, message })}`.replace(/\?$/, '')
    : null;
}
