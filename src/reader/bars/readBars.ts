'worklet';
import { decode, inPicture, LINEAR_FORMATS, placed } from '../decode';
import { grow, sidesOf } from '../geometry';
import { accepted, cutPatch } from '../pixels';
import type { Decoded, Engine, Quad } from '../ports';
import { record, type Search } from '../search';
import { fitEan } from './fitEan';
import { deblurTaps, extrema, filtered, readScanline, type Scanline } from './scanline';
import { hasWeakCheck, isTrusted } from './trust';

/** The locator often stops short of the outer bars, and a reader needs the quiet zones too. */
const END_MARGIN = 0.35;
const LENGTH = 1280;
const QUICK_ROWS = 16;
const BAND_ROWS = 10;
/** The middle first: the outer bands may run through the printed digits. */
const BAND_ORDER = [3, 2, 4, 1, 5, 0, 6];
/** In samples. 0 is the band as it is. */
const BLURS = [0, 2, 3, 4.2, 5.6];
const LEAST_TURNS = 14;
const LEAST_BANDS = 2;
const LEAST_WEAK_BANDS = 4;

/** The reading that enough bands agree on, and that no other reading comes near. */
function vote(engine: Engine, bands: Scanline[]): Decoded | undefined {
  const tally = new Map<string, { symbol: Decoded; voters: Set<Scanline> }>();
  for (const blur of BLURS) {
    const taps = blur > 0 ? deblurTaps(blur) : undefined;
    for (const band of bands) {
      const symbol = readScanline(engine, taps ? filtered(engine, band, taps) : band);
      if (symbol)
        tally.set(symbol.text, { symbol, voters: (tally.get(symbol.text)?.voters ?? new Set<Scanline>()).add(band) });
    }
    const [first, second] = Array.from(tally.values()).sort((a, b) => b.voters.size - a.voters.size);
    const lead = (first?.voters.size ?? 0) - 2 * (second?.voters.size ?? 0);
    if (first && lead >= (hasWeakCheck(first.symbol) ? LEAST_WEAK_BANDS : LEAST_BANDS)) {
      const symbol = Object.assign({}, first.symbol, { lineCount: first.voters.size });
      return isTrusted(symbol) ? symbol : undefined;
    }
  }
  return undefined;
}

function restore(search: Search, area: Quad): Decoded | undefined {
  const { engine } = search;
  const { image } = cutPatch(engine, search.pyramid, area, LENGTH, BAND_ROWS * BAND_ORDER.length);
  const bands = BAND_ORDER.map(band => {
    const line = new Float32Array(LENGTH);
    accepted(engine.kernels.averageBand(image.pixels, LENGTH, image.height, band * BAND_ROWS, BAND_ROWS, line.buffer));
    return line;
  }).filter(line => extrema(line).length >= LEAST_TURNS);
  if (bands.length < LEAST_BANDS) return undefined;
  return fitEan(engine, bands, LENGTH / (1 + 2 * END_MARGIN)) ?? vote(engine, bands);
}

/** Reads a blob of bars: quickly by straightening it for ZXing, or deeply by restoring its scanlines. */
export function readBars(search: Search, outline: Quad, isDeep: boolean): boolean {
  const area = grow(outline, END_MARGIN, 0);
  if (isDeep) {
    const symbol = restore(search, area);
    return !!symbol && record(search, [placed(symbol, outline)]);
  }
  const { image, toPicture } = cutPatch(
    search.engine,
    search.pyramid,
    area,
    Math.min(2 * sidesOf(area).width, 1.5 * LENGTH),
    QUICK_ROWS,
  );
  return record(
    search,
    inPicture(decode(search.engine, image, LINEAR_FORMATS, { minLineCount: 3 }).filter(isTrusted), toPicture),
  );
}
