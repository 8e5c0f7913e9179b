/** A temporary copy of a picture. Whoever reads it calls `discard`, whatever came of the reading. */
export interface Picture {
  uri: string;
  discard(): Promise<void>;
}

export interface Photos {
  /** Shows the system picker. Null when the user cancels; rejects when the picker fails. */
  pick(): Promise<Picture | null>;
  /** Adds to the library without being able to read it. Rejects when the write fails. */
  savePng(png: Uint8Array): Promise<'saved' | 'denied'>;
}
