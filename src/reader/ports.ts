import type { Format } from '../domain/code';
import type { Kernels } from './kernels';

export interface Point {
  x: number;
  y: number;
}

/** The symbol's own top left, top right, bottom right and bottom left, in picture pixels. */
export type Quad = [Point, Point, Point, Point];

/** One byte a pixel. Rows start `stride` bytes apart, and the last row may stop after `width` bytes. */
export interface GreyImage {
  pixels: ArrayBuffer;
  width: number;
  height: number;
  stride: number;
}

export type Binarizer = 'LocalAverage' | 'GlobalHistogram' | 'FixedThreshold';

/** Every option is explicit, because ZXing's defaults differ from one platform's package to the next. */
export interface DecodeOptions {
  formats: Format[];
  binarizer: Binarizer;
  tryHarder: boolean;
  tryRotate: boolean;
  tryInvert: boolean;
  tryDownscale: boolean;
  isPure: boolean;
  returnErrors: boolean;
  minLineCount: number;
  maxSymbols: number;
}

/** A symbol as ZXing reports it, with text in `Plain` mode. */
export interface Decoded {
  format: Format;
  /** False for a symbol that was found and not read; see `returnErrors`. */
  isValid: boolean;
  text: string;
  bytes: ArrayBuffer;
  symbology: string;
  corners: Quad;
  /** How many scanlines agreed on a linear code. */
  lineCount: number;
  /** Structured append. Index and size are -1 on an ordinary symbol. */
  sequenceId: string;
  sequenceIndex: number;
  sequenceSize: number;
}

/** ZXing. Synchronous, because the frame worklet is. Throws when the sizes do not fit the buffer. */
export interface Decoder {
  decode(image: GreyImage, options: DecodeOptions): Decoded[];
}

export interface Engine {
  decoder: Decoder;
  kernels: Kernels;
}

/** A decoded picture without row padding: grey, RGB, or RGBA with straight alpha. */
export interface Picture {
  pixels: ArrayBuffer;
  width: number;
  height: number;
  channels: 1 | 3 | 4;
}
