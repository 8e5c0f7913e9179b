import type { Picture } from '../photos/port';

export type Arrival = { picture: Picture } | { text: string };

/** What other apps share into this one; in a browser, what is pasted or dropped. */
export interface Incoming {
  /** Also reports what the app was launched with. Returns the function that stops listening. */
  listen(onArrival: (arrival: Arrival) => void): () => void;
}
