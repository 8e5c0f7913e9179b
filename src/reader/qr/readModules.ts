'worklet';
import { decode } from '../decode';
import { blank } from '../pixels';
import type { Decoded, Engine } from '../ports';
import { formatPlaces, formatWords } from './layout';
import { smoothed } from './unbend';

// From one grey value a module to a clean symbol for ZXing, whose error correction guards against a false read.

const QUIET_ZONE = 2;
const SCALE = 2;
const LIGHTING_RADIUS = 6;
const SHARPENING = 0.7;
/** Thresholds for ink that has spread or faded, in local spreads. */
const BIASES = [0.3, -0.3];
const FILTER_ROUNDS = 3;
/** Below this share of fixed modules right, the grid is off, and no filter will help. */
const LEAST_FIXED_AGREEMENT = 0.72;

/** Positive is dark, in units of the local spread. */
function normalise(engine: Engine, values: Uint8Array, size: number, polarity: number): Float32Array<ArrayBuffer> {
  const moments = new Float32Array(2 * values.length);
  for (let at = 0; at < values.length; at++) {
    moments[2 * at] = values[at];
    moments[2 * at + 1] = values[at] * values[at];
  }
  const local = smoothed(engine, moments, size, 2, LIGHTING_RADIUS);
  const ink = new Float32Array(values.length);
  for (let at = 0; at < values.length; at++) {
    const mean = local[2 * at];
    ink[at] = (polarity * (mean - values[at])) / Math.sqrt(Math.max(0, local[2 * at + 1] - mean * mean) + 16);
  }
  return ink;
}

/** Overwrites the format bits with the valid word that they are nearest to. */
function paintFormat(ink: Float32Array, size: number): void {
  const places = Array.from({ length: 15 }, (_, bit) => formatPlaces(size, bit));
  const words = formatWords();
  const fits = words.map(word =>
    places.reduce((sum, [a, b], bit) => sum + ((word >> bit) & 1 ? 1 : -1) * (ink[a] + ink[b]), 0),
  );
  const best = words[fits.indexOf(Math.max(...fits))];
  places.forEach(([a, b], bit) => (ink[a] = ink[b] = (best >> bit) & 1 ? 1 : -1));
}

function decodeInk(
  engine: Engine,
  ink: Float32Array,
  fixed: Int8Array,
  size: number,
  bias: number,
): Decoded | undefined {
  const side = (size + 2 * QUIET_ZONE) * SCALE;
  const image = blank(side, side);
  const pixels = new Uint8Array(image.pixels).fill(255);
  for (let y = 0, at = 0; y < size; y++) {
    let corner = ((y + QUIET_ZONE) * side + QUIET_ZONE) * SCALE;
    for (let x = 0; x < size; x++, at++, corner += SCALE) {
      if ((fixed[at] || ink[at] - bias) > 0)
        pixels[corner] = pixels[corner + 1] = pixels[corner + side] = pixels[corner + side + 1] = 0;
    }
  }
  return decode(engine, image, ['QR'], { isPure: true, binarizer: 'FixedThreshold' })[0];
}

/** Takes away a share of each module's surroundings, which blur has mixed into it. */
function sharpen(engine: Engine, ink: Float32Array<ArrayBuffer>, size: number): Float32Array {
  const blurred = smoothed(engine, ink, size, 1, 1);
  return ink.map((value, at) => (value - SHARPENING * blurred[at]) * 2);
}

/** Improves a guess by a 3×3 filter that learns, module by module, to give that guess and the fixed patterns. */
function refilter(ink: Float32Array, guess: Float32Array, fixed: Int8Array, size: number): Float32Array {
  const offsets = [0, -1, 1, -size, size, -size - 1, 1 - size, size - 1, size + 1];
  const weights = [1.5, -0.2, -0.2, -0.2, -0.2, 0, 0, 0, 0];
  const result = guess.slice();
  let bias = 0;
  for (const rate of [0.02, 0.005, 0]) {
    for (let at = size + 1; at < ink.length - size - 1; at++) {
      if (at % size === 0 || at % size === size - 1) continue;
      let sum = bias;
      for (let tap = 0; tap < 9; tap++) sum += weights[tap] * ink[at + offsets[tap]];
      result[at] = sum;
      const correction = rate * ((fixed[at] || Math.sign(guess[at])) - sum);
      for (let tap = 0; tap < 9 && rate > 0; tap++) weights[tap] += correction * ink[at + offsets[tap]];
      bias += correction;
    }
  }
  return result;
}

export function readModules(
  engine: Engine,
  values: Uint8Array,
  fixed: Int8Array,
  size: number,
  polarity: number,
): Decoded | undefined {
  const ink = normalise(engine, values, size, polarity);
  let known = 0;
  let right = 0;
  for (let at = 0; at < ink.length; at++) {
    if (fixed[at] !== 0) known++;
    if (fixed[at] * ink[at] > 0) right++;
  }
  let symbol = decodeInk(engine, ink, fixed, size, 0);
  if (symbol || right < LEAST_FIXED_AGREEMENT * known) return symbol;

  let guess = sharpen(engine, ink, size);
  symbol = decodeInk(engine, guess, fixed, size, 0);
  for (let round = 0; round < FILTER_ROUNDS && !symbol; round++) {
    guess = refilter(ink, guess, fixed, size);
    // A mirrored code has had its chance by now: its format bits lie the other way round.
    if (round > 0) paintFormat(guess, size);
    symbol = decodeInk(engine, guess, fixed, size, 0);
  }
  for (const bias of BIASES) symbol = symbol ?? decodeInk(engine, guess, fixed, size, bias);
  return symbol;
}
