import { wrap, type Remote } from 'comlink';
import type { Reading } from './worker.web';
import ReadingWorker from './worker.web?worker';

let running: { worker: Worker; remote: Remote<Reading> } | undefined;

/** The reader, in a worker that starts on first use. */
export function reading(): Remote<Reading> {
  if (!running) {
    const worker = new ReadingWorker();
    running = { worker, remote: wrap<Reading>(worker) };
  }
  return running.remote;
}

/** A search cannot be interrupted from outside, so its worker is ended. Calls in progress never answer. */
export function stopReading(): void {
  running?.worker.terminate();
  running = undefined;
}
