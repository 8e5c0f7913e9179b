import type { View } from 'react-native';

export interface Device {
  /** BCP 47 tags, most preferred first. */
  languages(): string[];
  /** The factor to apply to font sizes. It is 1 on phones, which scale text themselves. */
  textScale: number;
  /** Speaks through the screen reader, if one is on. */
  announce(message: string): void;
  /** Moves screen reader and keyboard focus to the view. The returned function gives it back. */
  moveFocus(view: View): () => void;
  /** Tells a browser which language the page is in. */
  setLanguage?(tag: string): void;
}
