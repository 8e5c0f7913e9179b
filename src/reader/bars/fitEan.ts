'worklet';
import { accepted } from '../pixels';
import type { Decoded, Engine } from '../ports';
import { decodeRow, type Scanline } from './scanline';

// A retail barcode that is too blurred to have edges still has a shape. We look for the digits whose blurred drawing
// matches it best. Parity and check digit play no part in that search, so ZXing's check of them is a true test.

/** Left end, right end, perspective, bend, blur in modules, direction. */
type Guess = number[];

interface Fit {
  guess: Guess;
  correlation: number;
  margin: number;
  modules: Float32Array;
}

const MODULES = 95;
const FIT_VALUES = 2 + MODULES;
const QUIET_MODULES = 4.5;
const LEAST_ROUGH_CORRELATION = 0.75;
const LEAST_CORRELATION = 0.9;
const LEAST_MARGIN = 0.02;

function bestFit({ kernels }: Engine, line: Scanline, guesses: Guess[]): Fit {
  const fits = new Float32Array(guesses.length * FIT_VALUES);
  const packed = new Float32Array(guesses.length * 6);
  guesses.forEach((guess, index) => packed.set(guess, 6 * index));
  accepted(kernels.fitEan(line.buffer, packed.buffer, fits.buffer));
  let best = 0;
  for (let at = 0; at < fits.length; at += FIT_VALUES) if (fits[at] > fits[best]) best = at;
  return {
    guess: guesses[best / FIT_VALUES],
    correlation: fits[best],
    margin: fits[best + 1],
    modules: fits.subarray(best + 2, best + FIT_VALUES),
  };
}

/** Walks outwards from the middle to the first two stretches that are bright, flat and wide enough for a quiet zone. */
function endsOf(line: Scanline, way: number, moduleLength: number): number[] {
  const middle = line.length >> 1;
  const inner = line.slice(middle - (line.length >> 3), middle + (line.length >> 3)).sort();
  const range = inner[inner.length - 1] - inner[0];
  const reach = Math.round(QUIET_MODULES * moduleLength);
  const ends: number[] = [];
  for (
    let x = middle + way * Math.round(25 * moduleLength);
    x > reach && x < line.length - reach && ends.length < 2;
    x += 2 * way
  ) {
    let darkest = Infinity;
    let brightest = 0;
    for (let step = 0; step <= reach; step += 3) {
      darkest = Math.min(darkest, line[x + way * step]);
      brightest = Math.max(brightest, line[x + way * step]);
    }
    let edge = x;
    while (Math.abs(edge - x) < reach && line[edge] > brightest - 0.28 * range) edge -= way;
    if (brightest - darkest > 0.2 * range || Math.abs(edge - x) >= reach) continue;
    ends.push(edge);
    x += way * reach;
  }
  return ends;
}

/** Every blur and perspective, with both ends tried a little to each side. */
function roughGuesses(left: number, right: number): Guess[] {
  const step = (0.7 * (right - left)) / MODULES;
  const guesses: Guess[] = [];
  for (const blur of [0.55, 0.95]) {
    for (const perspective of [-0.02, -0.01, 0, 0.01, 0.02]) {
      for (let at = 0; at < 9; at++)
        guesses.push([left + ((at % 3) - 1) * step, right + (Math.floor(at / 3) - 1) * step, perspective, 0, blur, 0]);
    }
  }
  return guesses;
}

function refine(engine: Engine, line: Scanline, start: Guess): Fit {
  const moduleLength = (start[1] - start[0]) / MODULES;
  const steps = [0.4 * moduleLength, 0.4 * moduleLength, 0.004, 0.008, 0.16];
  const facing = (guess: Guess): Guess[] => [1, -1].map(way => guess.slice(0, 5).concat(way));
  let fit = bestFit(engine, line, facing(start));
  for (let round = 0, scale = 1; round < 14 && scale > 0.2; round++) {
    const from = fit.guess;
    const tries = steps.flatMap((step, value) =>
      [step, -step].map(change => from.map((old, index) => (index === value ? old + change * scale : old))),
    );
    const next = bestFit(engine, line, facing(from).concat(tries));
    if (next.correlation <= fit.correlation) scale /= 2;
    else fit = next;
  }
  return fit;
}

function check(engine: Engine, { modules }: Fit): Decoded | undefined {
  const row = new Uint8Array(2 * (MODULES + 24)).fill(255);
  modules.forEach((dark, at) => dark && row.fill(0, 2 * (at + 12), 2 * (at + 13)));
  return decodeRow(engine, row);
}

/** The EAN-13 or UPC-A that two bands agree on and no band disputes. `barsLength` is a rough length in samples. */
export function fitEan(engine: Engine, bands: Scanline[], barsLength: number): Decoded | undefined {
  const reads: Decoded[] = [];
  let known: Guess | undefined;
  let hopeless = 0;
  for (const line of bands) {
    const [lefts, rights] = [-1, 1].map(way => endsOf(line, way, barsLength / MODULES));
    const guesses = lefts
      .flatMap(left => rights.flatMap(right => roughGuesses(left, right)))
      .concat(known ? [known] : []);
    const rough = guesses.length > 0 ? bestFit(engine, line, guesses) : undefined;
    if (!rough || rough.correlation < LEAST_ROUGH_CORRELATION) {
      if (++hopeless === 3 && !known) break;
      continue;
    }
    const fit = refine(engine, line, rough.guess);
    const symbol = fit.correlation > LEAST_CORRELATION && fit.margin > LEAST_MARGIN ? check(engine, fit) : undefined;
    if (fit.correlation > LEAST_CORRELATION) known = fit.guess;
    if (symbol) reads.push(symbol);
    if (reads.length === 3) break;
  }
  return reads.length >= 2 && reads.every(({ text }) => text === reads[0].text) ? reads[0] : undefined;
}
