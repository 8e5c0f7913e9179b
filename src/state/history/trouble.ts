import { HELD_ELSEWHERE } from '../../platform/storage/port';

export const FROM_NEWER_VERSION = 'written by a newer version';

export type Trouble = 'otherTab' | 'newer' | 'damaged' | 'unavailable';

/** Why History could not be opened, in the terms that the user can act on. */
export function troubleOf(error: unknown): Trouble {
  const message = String(error);
  if (message.includes(HELD_ELSEWHERE)) return 'otherTab';
  if (message.includes(FROM_NEWER_VERSION)) return 'newer';
  return /malformed|not a database|corrupt/i.test(message) ? 'damaged' : 'unavailable';
}
