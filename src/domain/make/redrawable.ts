import type { Format } from '../code';

/** The formats that can be shown again, by their names in bwip-js. It is large, so this list lives apart from it. */
export const ENCODERS: Partial<Record<Format, string>> = {
  QR: 'qrcode',
  EAN13: 'ean13',
  EAN8: 'ean8',
  UPCA: 'upca',
  UPCE: 'upce',
  CODE128: 'code128',
  CODE39: 'code39',
  ITF: 'interleaved2of5',
  DATAMATRIX: 'datamatrix',
  AZTEC: 'azteccode',
  PDF417: 'pdf417',
};

export const FULL_ASCII_CODE39 = 'code39ext';
