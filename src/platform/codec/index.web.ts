import { proxy } from 'comlink';
import { heldFile } from '../photos/heldFiles.web';
import type { Codec, ImageReading } from './port';
import { reading, stopReading } from './reading.web';

export const codec: Codec = {
  decodeFrame: frame => reading().drawing(frame),
  decodeImage: (uri, { signal, onProgress }) =>
    new Promise<ImageReading>(resolve => {
      function cancel(): void {
        stopReading();
        resolve({ codes: [], error: 'NOT_FOUND' });
      }
      signal.addEventListener('abort', cancel);
      reading()
        .file(heldFile(uri), proxy(onProgress))
        .finally(() => signal.removeEventListener('abort', cancel))
        .then(resolve, () => resolve({ codes: [], error: 'UNREADABLE_IMAGE' }));
    }),
};
