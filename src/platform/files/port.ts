export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Each call rejects when it fails. A cancelled sheet is no failure. No temporary copy is left behind. */
export interface Files {
  share(file: OutgoingFile): Promise<void>;
  /** Shows the system's file picker. Null when cancelled. A file over `maxBytes` is not read. */
  pick(maxBytes: number): Promise<Uint8Array | 'too-large' | null>;
}
