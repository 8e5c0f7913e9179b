import { TextDecoder } from '@exodus/bytes/encoding.js';
import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Code } from '../code';

export const CHARACTER_SETS = [
  'UTF-8',
  'Shift_JIS',
  'EUC-KR',
  'GBK',
  'Big5',
  'windows-1252',
  'windows-1250',
  'windows-1251',
] as const;

export function bytesOf({ bytes, text }: Code): Uint8Array {
  return bytes === undefined ? utf8fromStringLoose(text) : fromHex(bytes);
}

export function hexOf(code: Code): string {
  return toHex(bytesOf(code))
    .toUpperCase()
    .replace(/..(?!$)/g, '$& ');
}

/** The symbology identifier's modifier says whether the symbol names its own character set. */
export function hasEci({ symbology = '' }: Code): boolean {
  return /^\](?:Q[246]|d[456]|z[3459AB]|L1)$/.test(symbology);
}

/** Whether ZXing had to guess the character set, so that another may be right. */
export function isCharacterSetGuessed(code: Code): boolean {
  return !hasEci(code) && bytesOf(code).some(byte => byte > 0x7f);
}

export function readAs(code: Code, characterSet: (typeof CHARACTER_SETS)[number]): Code {
  const bytes = bytesOf(code);
  return { ...code, text: new TextDecoder(characterSet).decode(bytes), bytes: toHex(bytes) };
}
