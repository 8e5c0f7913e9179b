import type { Code } from '../../domain/code';
import type { GreyImage } from '../../reader/ports';

export type ImageError = 'NOT_FOUND' | 'UNREADABLE_IMAGE' | 'TOO_LARGE';

/** `codes` is in reading order, and is empty exactly when there is an `error`. */
export interface ImageReading {
  codes: Code[];
  error?: ImageError;
}

export interface ImageSearch {
  /** Aborting ends the search, which then reports NOT_FOUND. */
  signal: AbortSignal;
  /** The share of the search that is done, from 0 to 1. */
  onProgress(done: number): void;
}

/** Reads codes off the UI thread. */
export interface Codec {
  /** Reads one grey frame by itself. This is how a code that we drew is read back. */
  decodeFrame(frame: GreyImage): Promise<Code[]>;
  decodeImage(uri: string, search: ImageSearch): Promise<ImageReading>;
}
