'worklet';
import type { Format } from '../domain/code';
import { mapQuad, project, type Homography } from './geometry';
import type { Decoded, DecodeOptions, Engine, GreyImage } from './ports';

export const MATRIX_FORMATS: Format[] = ['QR', 'MICROQR', 'RMQR', 'DATAMATRIX', 'AZTEC', 'PDF417'];
export const LINEAR_FORMATS: Format[] = [
  'EAN13',
  'EAN8',
  'UPCA',
  'UPCE',
  'CODE128',
  'CODE39',
  'CODE93',
  'ITF',
  'CODABAR',
  'DATABAR',
];

const PLAIN: Omit<DecodeOptions, 'formats'> = {
  binarizer: 'LocalAverage',
  tryHarder: true,
  tryRotate: false,
  tryInvert: false,
  tryDownscale: false,
  isPure: false,
  returnErrors: false,
  minLineCount: 2,
  maxSymbols: 255,
};

export function isLinear({ format }: { format: Format }): boolean {
  return LINEAR_FORMATS.includes(format);
}

/** One thorough pass of ZXing over the image as it is, unless `options` ask for more. */
export function decode(
  { decoder }: Engine,
  image: GreyImage,
  formats: Format[],
  options: Partial<DecodeOptions> = {},
): Decoded[] {
  return decoder.decode(image, Object.assign({ formats }, PLAIN, options));
}

export function placed(symbol: Decoded, corners: Decoded['corners']): Decoded {
  return Object.assign({}, symbol, { corners });
}

/** Moves symbols from a patch's coordinates to the picture's. */
export function inPicture(symbols: Decoded[], toPicture: Homography): Decoded[] {
  return symbols.map(symbol => placed(symbol, project(toPicture, symbol.corners)));
}

export function fromLevel(symbols: Decoded[], level: number): Decoded[] {
  return symbols.map(symbol =>
    placed(
      symbol,
      mapQuad(symbol.corners, ({ x, y }) => ({ x: x * 2 ** level, y: y * 2 ** level })),
    ),
  );
}
