import { useEffect } from 'react';
import { device } from '../platform/device';

/** Keeps the screen out of the app switcher while it shows a password. */
export function useSwitcherCover(showsPassword: boolean): void {
  useEffect(() => (showsPassword ? device.hideFromAppSwitcher() : undefined), [showsPassword]);
}
