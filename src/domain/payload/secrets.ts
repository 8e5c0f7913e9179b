import { wifiFields } from './wifi';

export const MASK = '••••••••';

/** Two-factor seeds, authenticator exports, passkey and eSIM codes: also malformed, encoded, or inside other text. */
const SECRET = /otpauth(?:-migration)?(?::|%3a|%253a)|\bFIDO:\/|\bLPA(?::|%3a)\d|^\s*1\$[\w-]+\.[\w.-]+\$/i;
const SECRET_VALUE = /((?:secret|data)(?:=|%3d)|FIDO:\/|1(?:\$|%24)[\w.-]+(?:\$|%24))[^&]+/gi;

/** A code with a secret is never stored. */
export function holdsSecret(text: string): boolean {
  return SECRET.test(text);
}

function maskWifi(text: string): string {
  const start = text.search(/WIFI:/i) + 'WIFI:'.length;
  let masked = '';
  let from = 0;
  for (const { key, raw, at } of wifiFields(text.slice(start))) {
    if (key !== 'P' || !raw) continue;
    masked += text.slice(from, start + at) + MASK;
    from = start + at + raw.length;
  }
  return masked + text.slice(from);
}

/** The whole text with passwords and secrets masked. It is the text itself when there is nothing to mask. */
export function maskedText(text: string): string {
  if (holdsSecret(text)) return text.replace(SECRET_VALUE, `$1${MASK}`);
  return /WIFI:/i.test(text) ? maskWifi(text) : text;
}
