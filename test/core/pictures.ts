// Generated pictures of codes, for every kind of test. Nothing here is fetched or stored.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import type { Format } from '../../src/domain/code';
import { encodeQr } from '../../src/domain/make/encodeQr';
import { toPixels, type Matrix } from '../../src/domain/make/matrix';

export const SAMPLES: Record<Format, [writerName: string, text: string]> = {
  QR: ['QRCode', 'http://192.168.4.20/login'],
  EAN13: ['EAN13', '9521234500018'],
  EAN8: ['EAN8', '95212340'],
  UPCA: ['UPCA', '042100008715'],
  UPCE: ['UPCE', '04287115'],
  CODE128: ['Code128', 'Parcel-2027/a'],
  CODE39: ['Code39', 'CARD 4471'],
  ITF: ['ITF', '19521234500039'],
  DATAMATRIX: ['DataMatrix', 'Lot 7A, shelf 12'],
  PDF417: ['PDF417', 'Boarding at gate 12, seat 4C'],
  AZTEC: ['Aztec', 'Ticket 7QK2 row 12'],
  CODE93: ['Code93', 'BIN-93'],
  CODABAR: ['Codabar', 'A40156123B'],
  DATABAR: ['DataBar', '0109521234500025'],
  MICROQR: ['MicroQRCode', 'M-1234'],
  RMQR: ['RMQRCode', 'narrow code'],
};

prepareZXingModule({
  overrides: {
    wasmBinary: new Uint8Array(readFileSync('node_modules/zxing-wasm/dist/writer/zxing_writer.wasm')).buffer,
  },
});

export function seeded(seed: number) {
  return () => (seed = (Math.imul(seed, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
}

export const qrMatrix = (text: string, level: 'L' | 'M' | 'Q' | 'H' = 'M') => encodeQr(text, level) as Matrix;

export function matrixPng(matrix: Matrix, scale = 6) {
  const { pixels, width, height } = toPixels(matrix, scale);
  return sharp(new Uint8Array(pixels), { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
}

export const qrPng = (text: string, scale = 6) => matrixPng(qrMatrix(text), scale);

/** A code in any format, by another encoder than the app's. */
export async function codePng(
  format: Format,
  content: string | Uint8Array = SAMPLES[format][1],
  options = '',
  scale = 4,
) {
  const input = format === 'DATABAR' ? (content as string).slice(2) : content;
  const { svg, error } = await writeBarcode(input, { format: SAMPLES[format][0] as 'QRCode', options, scale });
  if (error) throw new Error(error);
  const drawn = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).toBuffer();
  return sharp(drawn).extend({ top: 24, bottom: 24, left: 24, right: 24, background: 'white' }).png().toBuffer();
}

/** Pictures laid on a plain ground; without a place, in its middle. */
export function scene(
  width: number,
  height: number,
  layers: { input: Buffer; left?: number; top?: number }[],
  background = '#b9b4aa',
) {
  return sharp({ create: { width, height, channels: 3, background } })
    .composite(layers)
    .png({ compressionLevel: 1 })
    .toBuffer();
}
