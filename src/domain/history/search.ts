import { maskedText } from '../payload/secrets';
import type { Payload } from '../payload/types';

/** Ignores case, accents and character width. Composing again keeps Korean syllables and Japanese voicing whole. */
export function foldForSearch(text: string): string {
  if (/^[ -~\n]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/ß/g, 'ss');
}

function wordsOf(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  if (!value || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, part]) =>
    /^(?:type|password|text|security|kind|label)$/.test(key) ? [] : wordsOf(part),
  );
}

/** What a search can find in a code: its text and its decoded fields, never a password. */
export function searchableText(rawText: string, payload: Payload): string {
  const text = maskedText(rawText);
  return foldForSearch([text, ...wordsOf(payload).filter(word => !text.includes(word))].join('\n'));
}
