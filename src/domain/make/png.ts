import { encode } from 'fast-png';
import { toPixels, type Matrix } from './matrix';

/** Large enough to print, and to survive a chat app's recompression. */
const LEAST_SIDE = 900;

export function toPng(matrix: Matrix): Uint8Array {
  const { pixels, width, height } = toPixels(matrix, Math.ceil(LEAST_SIDE / matrix.width));
  return encode({ data: new Uint8Array(pixels), width, height, channels: 1 }, { zlib: { level: 1 } });
}
