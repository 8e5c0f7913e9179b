import type { Code } from '../code';
import { expandUpcE, hasCheckDigit } from '../gtin';
import type { Product } from './types';

const GS = '\x1d';

/** The lengths of the GS1 elements that need no separator, identifier included, by their first two digits. */
function fixedLength(prefix: number): number | undefined {
  if (prefix <= 4) return [20, 16, 16, 16, 18][prefix];
  if (prefix >= 11 && prefix <= 19) return 8;
  if (prefix >= 31 && prefix <= 36) return 10;
  return prefix === 20 ? 4 : prefix === 41 ? 16 : undefined;
}

/** Splits a GS1 string into elements, each with its identifier in front. Empty when it is not one. */
function gs1Elements(text: string): string[] {
  const elements: string[] = [];
  const plain = text.replace(/^\][A-Za-z]\d/, '');
  for (const run of plain.startsWith('(')
    ? plain.replace(/\s*\((\d{2,4})\)\s*/g, `${GS}$1`).split(GS)
    : plain.split(GS)) {
    for (let at = 0; at < run.length;) {
      const length = fixedLength(Number(run.slice(at, at + 2))) ?? run.length - at;
      if (!/^\d\d/.test(run.slice(at, at + 2)) || at + length > run.length) return [];
      elements.push(run.slice(at, (at += length)));
    }
  }
  return elements;
}

export function isMarkedGs1({ symbology = '' }: Code): boolean {
  return /^\](?:C1|e0|d[25]|Q[34]|z[14])$/.test(symbology);
}

function product(gtin: string, elements: string[] = []): Product {
  const value = (identifier: string): string =>
    elements.find(element => element.startsWith(identifier))?.slice(2) ?? '';
  const [, year, month, day] = /^(\d\d)(0[1-9]|1[0-2])([0-3]\d)$/.exec(value('17') || value('15')) ?? [];
  const expiry = year ? `20${year}-${month}${day === '00' ? '' : `-${day}`}` : '';
  const isbn = /^0?(97(?:8\d|9[1-9])\d{9})$/.exec(gtin)?.[1] ?? '';
  return { type: 'product', gtin, isbn, lot: value('10'), serial: value('21'), expiry };
}

export function parseProduct(code: Code): Product | null {
  const { format } = code;
  const text = code.text.trim();
  if (/^(?:EAN|UPC)/.test(format)) {
    // A price or issue add-on may follow the number.
    const digits = /^(\d{8,13})(?:[ -]\d{2,5})?$/.exec(text)?.[1];
    return digits ? product(format === 'UPCE' && digits.length === 8 ? expandUpcE(digits) : digits) : null;
  }
  if ((format === 'ITF' || format === 'DATABAR') && /^\d{14}$/.test(text))
    return hasCheckDigit(text) ? product(text) : null;
  const mayBeGs1 =
    isMarkedGs1(code) || /^[(\]]/.test(text) || text.includes(GS) || /^(?:CODE128|DATAMATRIX|DATABAR)$/.test(format);
  const elements = mayBeGs1 ? gs1Elements(text) : [];
  const gtin = elements.find(element => /^01\d{14}$/.test(element))?.slice(2);
  return gtin && hasCheckDigit(gtin) ? product(gtin, elements) : null;
}
