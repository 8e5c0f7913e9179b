import type { Device } from './port';

const DEFAULT_FONT_PIXELS = 16;

export const device: Device = {
  languages: () => [...navigator.languages],
  textScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PIXELS,
  announce: message => document.getElementById('announcer')?.replaceChildren(message),
  setLanguage: tag => document.documentElement.setAttribute('lang', tag),
  moveFocus(view) {
    const before = document.activeElement as HTMLElement | null;
    (view as unknown as HTMLElement).focus({ preventScroll: true });
    // The screen below is shown again only after the sheet has gone.
    return () => void requestAnimationFrame(() => document.activeElement === document.body && before?.focus());
  },
};
