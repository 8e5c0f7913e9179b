import { AccessibilityInfo } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { Device } from './port';

export const device: Device = {
  languages: () => getLocales().map(({ languageTag }) => languageTag),
  textScale: 1,
  // Queued, or the announcement of a new screen would cut it off.
  announce: message => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  moveFocus(view) {
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    // The system gives focus back when a native modal closes.
    return () => undefined;
  },
};
