import { COLOUR_MEGAPIXELS, MAX_MEGAPIXELS, WORKING_MEGAPIXELS } from '../../reader/limits';
import { readPhoto, type PhotoSearch } from '../../reader/readPhoto';
import { engine, pictureLoader } from './engine.native';
import type { ImageReading } from './port';

/** Blocks for as long as the search takes. */
export function readFile(uri: string, search?: PhotoSearch): ImageReading {
  'worklet';
  try {
    const megapixels = pictureLoader.countPixels(uri) / 1e6;
    if (megapixels > MAX_MEGAPIXELS) return { codes: [], error: 'TOO_LARGE' };
    let shrink = 1;
    while (megapixels / (shrink * shrink) > WORKING_MEGAPIXELS) shrink *= 2;
    const isGrey = megapixels > COLOUR_MEGAPIXELS;
    const { pixels, width, height } = pictureLoader.load(uri, shrink, isGrey);
    const codes = readPhoto(engine, { pixels, width, height, channels: isGrey ? 1 : 4 }, search);
    return codes.length > 0 ? { codes } : { codes, error: 'NOT_FOUND' };
  } catch {
    return { codes: [], error: 'UNREADABLE_IMAGE' };
  }
}
