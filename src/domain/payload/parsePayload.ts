import type { Code } from '../code';
import { parseAppLink } from './appLink';
import type { ContactCard } from './contactCard';
import { isEmailAddress, parseMailto, parseMatmsg, parseSmtp } from './email';
import { parseEvent } from './event';
import { parseGeo } from './geo';
import { parseBizcard, parseMecard } from './keyedCards';
import { parseOtp, parseOtpExport } from './otp';
import { parseEpc, parseQrBill } from './payment/bankTransfer';
import { parseEmv } from './payment/emv';
import { parseBitcoin, parseUpi } from './payment/paymentLinks';
import { parseSms, parseTel } from './phone';
import { parseProduct } from './product';
import type { Payload } from './types';
import { parseVcard } from './vcard';
import { parseBookmark, parseUrlTo, parseWebLink } from './webLink';
import { parseWifi } from './wifi';

const contact = (card: ContactCard | null): Payload | null => card && { type: 'contact', card };

/** How each kind of code starts, and its parser, which gets what follows that start and the whole text. */
const PARSERS: [RegExp, (rest: string, text: string) => Payload | null][] = [
  [/^https?:/i, (_, text) => parseWebLink(text)],
  [/^WIFI:/i, rest => parseWifi(rest)],
  [/^BEGIN:\s?VCARD/i, (_, text) => contact(parseVcard(text))],
  [/^MECARD:/i, rest => contact(parseMecard(rest))],
  [/^BIZCARD:/i, rest => contact(parseBizcard(rest))],
  [/^BEGIN:\s?V(?:EVENT|CALENDAR)/i, (_, text) => parseEvent(text)],
  [/^mailto:/i, rest => parseMailto(rest)],
  [/^MATMSG:/i, rest => parseMatmsg(rest)],
  [/^SMTP:/i, rest => parseSmtp(rest)],
  [/^tel:/i, rest => parseTel(rest)],
  [/^[sm]ms(?:to)?:/i, rest => parseSms(rest)],
  [/^geo:/i, rest => parseGeo(rest)],
  [/^otpauth:/i, rest => parseOtp(rest)],
  [/^otpauth-migration:/i, rest => parseOtpExport(rest)],
  [/^BCD *[\r\n]/, (_, text) => parseEpc(text)],
  [/^SPC *[\r\n]/, (_, text) => parseQrBill(text)],
  [/^000201/, (_, text) => parseEmv(text)],
  [/^upi:(?=\/\/pay)/i, rest => parseUpi(rest)],
  [/^bitcoin:/i, rest => parseBitcoin(rest)],
  [/^UR[LI]:\s*/i, rest => parseWebLink(rest)],
  [/^URLTO:/i, rest => parseUrlTo(rest)],
  [/^MEBKM:/i, rest => parseBookmark(rest)],
];

/** Controls that no text format uses. */
// eslint-disable-next-line no-control-regex
const NOT_TEXT = /[\x00-\x03\x05-\x08\x0e-\x1a]/;

function parseText(text: string): Payload | null {
  const known = PARSERS.find(([start]) => start.test(text));
  if (known) return known[1](text.replace(known[0], ''), text);
  // `paypal.com@evil.example` is left to be an address too: as an email it opens no site.
  if (isEmailAddress(text) && !text.includes('/')) return parseMailto(text.replace(/[%?]/g, encodeURIComponent));
  return parseWebLink(text) ?? parseAppLink(text);
}

/** What a code means. It never throws: what is malformed, or only one part of a code, is plain text. */
export function parsePayload(code: Code): Payload {
  const { text, part } = code;
  const parsed = part ? null : (parseProduct(code) ?? parseText(text.trim()));
  return parsed ?? { type: 'text', text, isBinary: NOT_TEXT.test(text) };
}
