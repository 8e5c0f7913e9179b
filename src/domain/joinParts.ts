import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { Code } from './code';
import { bytesOf } from './payload/characterSets';

const belongTogether = (a: Code, b: Code): boolean =>
  a.format === b.format && a.part?.id === b.part?.id && a.part?.count === b.part?.count;

/** The whole code, if exactly one reading of every part is known. */
function whole(code: Code, known: Code[]): Code | null {
  const siblings = known.filter(other => belongTogether(code, other));
  const readings = Array.from({ length: code.part?.count ?? 0 }, (_, index) =>
    siblings.filter(({ part }) => part?.index === index),
  );
  if (!readings.every(parts => new Set(parts.map(({ text }) => text)).size === 1)) return null;
  const parts = readings.map(([part]) => part);
  const bytes = Uint8Array.from(parts.flatMap(part => [...bytesOf(part)]));
  const { format, symbology } = parts[0];
  // A character may be cut in two by the end of a part, which spoils ZXing's reading of both.
  const asUtf8 = utf8toStringLoose(bytes);
  if (toHex(utf8fromStringLoose(asUtf8)) === toHex(bytes)) return { format, symbology, text: asUtf8 };
  return { format, symbology, text: parts.map(({ text }) => text).join(''), bytes: toHex(bytes) };
}

/** Replaces the parts of each multi-part code by the whole, once all are among `codes` or were seen `earlier`. */
export function joinParts(codes: Code[], earlier: Code[] = []): Code[] {
  const known = [
    ...codes,
    ...earlier.filter(old => !codes.some(code => belongTogether(code, old) && code.part?.index === old.part?.index)),
  ];
  return codes.flatMap((code, index) => {
    const joined = code.part && whole(code, known);
    if (!joined) return code;
    return codes.findIndex(other => belongTogether(code, other)) === index ? joined : [];
  });
}
