import type { Haptics } from './port';

const PULSE_MS = 15;

export const haptics: Haptics = {
  // A browser complains about vibration before the first tap.
  tap: () => void (navigator.userActivation?.hasBeenActive && navigator.vibrate?.(PULSE_MS)),
};
