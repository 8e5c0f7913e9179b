import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Payment } from '../types';

/** ISO 4217, for the countries that use these codes. Another number is shown as it is. */
const CURRENCIES = new Map(
  `036AUD 032ARS 050BDT 104MMK 116KHR 124CAD 144LKR 156CNY 170COP 344HKD 356INR 360IDR 392JPY 404KES 410KRW 418LAK 458MYR 484MXN
  524NPR 566NGN 586PKR 604PEN 608PHP 682SAR 702SGD 704VND 710ZAR 756CHF 764THB 784AED 818EGP 826GBP 840USD 901TWD 936GHS 949TRY
  978EUR 986BRL`
    .split(/\s+/)
    .map(entry => [entry.slice(0, 3), entry.slice(3)]),
);

/** CRC-16/CCITT-FALSE. */
function crc16(text: string): number {
  let crc = 0xffff;
  for (const byte of utf8fromStringLoose(text)) {
    let mixed = (crc >> 8) ^ byte;
    mixed ^= mixed >> 4;
    crc = ((crc << 8) ^ (mixed << 12) ^ (mixed << 5) ^ mixed) & 0xffff;
  }
  return crc;
}

/** Two digits of tag, two of length, then the value. Empty when the lengths do not add up. */
function tagged(text = ''): Map<string, string> {
  const values = new Map<string, string>();
  for (let at = 0; at < text.length;) {
    const head = text.slice(at, at + 4);
    const end = at + 4 + Number(head.slice(2));
    if (!/^\d{4}$/.test(head) || end > text.length) return new Map();
    values.set(head.slice(0, 2), text.slice(at + 4, end));
    at = end;
  }
  return values;
}

/** An EMVCo merchant code, which Pix, PayNow, PromptPay and others are kinds of. */
export function parseEmv(text: string): Payment | null {
  const fields = tagged(text);
  const crc = fields.get('63') ?? '';
  if (!text.endsWith(`6304${crc}`) || parseInt(crc, 16) !== crc16(text.slice(0, -4))) return null;
  const accounts = [...fields].filter(([tag]) => tag >= '26' && tag <= '51').map(([, value]) => tagged(value));
  const pix = accounts.find(account => account.get('00')?.toLowerCase() === 'br.gov.bcb.pix');
  // Most schemes put the account first. PayNow puts a one-digit kind of account before it.
  const firstAccount = ['01', '02', '03'].map(tag => accounts[0]?.get(tag) ?? '').find(value => value.length > 1);
  const extra = tagged(fields.get('62'));
  const currency = fields.get('53') ?? '';
  return {
    type: 'payment',
    system: pix ? 'Pix' : 'EMV',
    payee: fields.get('59')?.trim() ?? '',
    account: (pix ? pix.get('01') : (firstAccount ?? fields.get('02') ?? fields.get('04'))) ?? '',
    amount: fields.get('54') ?? '',
    currency: CURRENCIES.get(currency) ?? currency,
    reference: (extra.get('05') ?? extra.get('01') ?? '').replace(/^\*+$/, ''),
    message: pix?.get('02') ?? extra.get('08') ?? '',
  };
}
