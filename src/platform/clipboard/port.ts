export interface Clipboard {
  write(text: string): Promise<void>;
  /** Call it only on a tap: the system tells the user about each read. */
  read(): Promise<string>;
}
