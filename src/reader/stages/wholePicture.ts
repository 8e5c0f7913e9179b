'worklet';
import { isTrusted } from '../bars/trust';
import { decode, fromLevel, inPicture, LINEAR_FORMATS, MATRIX_FORMATS } from '../decode';
import { centreOf, rectangle } from '../geometry';
import { cutPatch, equalise, invert } from '../pixels';
import type { DecodeOptions } from '../ports';
import { regridOutline } from '../qr/regrid';
import { isTaken, record, type Search } from '../search';

const ALL_FORMATS = MATRIX_FORMATS.concat(LINEAR_FORMATS);
const LIGHTING_RADIUS = 32;
const LIKELY_MARGIN = 0.04;

/** ZXing on one whole level. */
export function readLevel(search: Search, level: number, options: Partial<DecodeOptions>): void {
  const symbols = decode(
    search.engine,
    search.pyramid[level],
    options.formats ?? ALL_FORMATS,
    Object.assign({ returnErrors: true }, options),
  );
  record(search, fromLevel(symbols.filter(isTrusted), level));
}

/** For glare and shadow. Only 2D codes, whose error correction guards against what a filter makes up. */
export function readEqualised(search: Search, level: number): void {
  const even = equalise(search.engine, search.pyramid[level], LIGHTING_RADIUS);
  record(
    search,
    fromLevel(
      decode(search.engine, even, MATRIX_FORMATS, { binarizer: 'FixedThreshold', tryRotate: true, returnErrors: true }),
      level,
    ),
  );
}

/** ZXing's own `tryInvert` leaves out the formats that are made of bars. */
export function readInvertedBars(search: Search, level: number): void {
  const symbols = decode(search.engine, invert(search.pyramid[level]), LINEAR_FORMATS.concat('PDF417'), {
    tryRotate: true,
  });
  record(search, fromLevel(symbols.filter(isTrusted), level));
}

/** For a small picture whose modules are a pixel or two. */
export function readEnlarged(search: Search, factor: number): void {
  const { width, height } = search.pyramid[0];
  const { image, toPicture } = cutPatch(
    search.engine,
    search.pyramid,
    rectangle(0, 0, width, height),
    width * factor,
    height * factor,
  );
  record(
    search,
    inPicture(
      decode(search.engine, image, MATRIX_FORMATS, { tryRotate: true, tryInvert: true, returnErrors: true }),
      toPicture,
    ),
  );
}

/** For a picture that is all code, with or without its quiet zone. */
export function readAsOneCode(search: Search): void {
  const { width, height } = search.pyramid[0];
  readLevel(search, 0, { isPure: true, binarizer: 'FixedThreshold', formats: MATRIX_FORMATS });
  const margin = LIKELY_MARGIN * Math.min(width, height);
  if (search.found.length === 0) regridOutline(search, rectangle(margin, margin, width - margin, height - margin), 1);
}

/** Regrids the QR codes that ZXing found and could not read. */
export function readFailures(search: Search, most: number): void {
  let left = most;
  for (const outline of search.failures.splice(0)) {
    if (left > 0 && !search.shouldStop() && !isTaken(search, centreOf(outline)) && !regridOutline(search, outline, 2))
      left--;
  }
}
