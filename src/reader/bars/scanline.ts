'worklet';
import { decode, LINEAR_FORMATS } from '../decode';
import { accepted } from '../pixels';
import type { Decoded, Engine } from '../ports';

export type Scanline = Float32Array<ArrayBuffer>;

const NOISE_POWER = 0.004;
const FREQUENCIES = 48;
/** A swing smaller than this share of the line's range is no bar. */
const LEAST_SWING = 0.12;
const RANGE_SAMPLES = 97;
const SUBPIXELS = 2;

/** The Wiener filter that undoes a Gaussian blur of this many samples. */
export function deblurTaps(sigma: number): ArrayBuffer {
  const taps = new Float32Array(Math.ceil(6 * sigma) + 1);
  const highest = Math.min(Math.PI, 4.5 / sigma);
  for (let step = 0; step < FREQUENCIES; step++) {
    const frequency = ((step + 0.5) / FREQUENCIES) * highest;
    const blur = Math.exp(-0.5 * (sigma * frequency) ** 2);
    const gain = ((blur / (blur * blur + NOISE_POWER)) * highest) / (FREQUENCIES * Math.PI);
    for (let tap = 0; tap < taps.length; tap++) taps[tap] += gain * Math.cos(frequency * tap);
  }
  for (let tap = 0; tap < taps.length; tap++) taps[tap] *= Math.cos((tap / taps.length) * (Math.PI / 2));
  return taps.buffer;
}

export function filtered({ kernels }: Engine, line: Scanline, taps: ArrayBuffer): Scanline {
  const result = new Float32Array(line.length);
  accepted(kernels.convolve(line.buffer, taps, result.buffer));
  return result;
}

/** Where the line turns, bright and dark by turns. */
export function extrema(line: Scanline): number[] {
  const middle = new Float32Array(RANGE_SAMPLES);
  for (let at = 0; at < RANGE_SAMPLES; at++)
    middle[at] = line[((line.length * (RANGE_SAMPLES + 2 * at)) / (4 * RANGE_SAMPLES)) | 0];
  middle.sort();
  const swing = Math.max(
    3,
    LEAST_SWING * (middle[Math.floor(middle.length * 0.97)] - middle[Math.floor(middle.length * 0.03)]),
  );
  const turns: number[] = [];
  let way = 1;
  let extreme = 0;
  for (let x = 1; x < line.length; x++) {
    const change = way * (line[x] - line[extreme]);
    if (change > 0) extreme = x;
    else if (change < -swing) {
      turns.push(extreme);
      way = -way;
      extreme = x;
    }
  }
  turns.push(extreme);
  return turns;
}

export function decodeRow(engine: Engine, row: Uint8Array<ArrayBuffer>): Decoded | undefined {
  const image = { pixels: row.buffer, width: row.length, height: 1, stride: row.length };
  return decode(engine, image, LINEAR_FORMATS, { binarizer: 'FixedThreshold', minLineCount: 1, tryHarder: false })[0];
}

/** Puts each edge midway between its two extrema, which keeps thin bars that blur has left grey. */
export function readScanline(engine: Engine, line: Scanline): Decoded | undefined {
  const turns = extrema(line);
  const row = new Uint8Array(line.length * SUBPIXELS).fill(255);
  let barStart = 0;
  for (let turn = 1; turn < turns.length; turn++) {
    const level = (line[turns[turn - 1]] + line[turns[turn]]) / 2;
    const way = turn % 2 === 1 ? -1 : 1;
    let x = turns[turn - 1];
    while (x + 1 < turns[turn] && way * (line[x + 1] - level) < 0) x++;
    const edge = Math.round((x + (level - line[x]) / (line[x + 1] - line[x] || 1)) * SUBPIXELS);
    if (way < 0) barStart = edge;
    else row.fill(0, barStart, edge);
  }
  return decodeRow(engine, row);
}
