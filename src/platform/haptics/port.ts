export interface Haptics {
  /** One light pulse. */
  tap(): void;
}
