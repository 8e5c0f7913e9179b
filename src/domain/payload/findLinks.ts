import { asWebLink } from '../link/address';

/** A link starts at a scheme, or is a word with a dot in it. It ends at space, a quote or CJK punctuation. */
const WORD = /[^\s<>"“”«»\u3000-\u303f\uff01\uff08\uff09\uff0c\uff1a\uff1b\uff1f]+/g;
const BARE_START = /^[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+(?::\d+)?(?:[/?#]|$)/u;
/** In prose, `notes.md` and `Mr.Smith` are likelier than sites of those names. */
const COMMON_ENDING =
  /^www\.|\/|\.(?:com|net|org|info|gov|edu|io|app|dev|de|fr|jp|kr|uk|ch|eu|nl|ca|au|ru|cn|br|co|ly|top|xyz|shop|online|site)(?:[:?#]|$)/i;
const CLOSERS: Record<string, string> = { ')': '(', ']': '[', '}': '{' };

/** Sentence punctuation is left off, and so is a bracket that the link did not open. */
function trimEnd(link: string): string {
  const unopened = Object.fromEntries(
    Object.entries(CLOSERS).map(([close, open]) => [close, link.split(close).length - link.split(open).length]),
  );
  let end = link.length;
  while (/[.,;:!?'’*…]/.test(link[end - 1] ?? '') || unopened[link[end - 1]]-- > 0) end--;
  return link.slice(0, end);
}

function linksIn(word: string): string[] {
  const start = word.search(/https?:\/\/./i);
  if (start >= 0)
    return word
      .slice(start)
      .split(/(?:\]\(|[,;|])(?=https?:\/\/)/i)
      .map(trimEnd);
  if (!word.includes('.') || word.includes('@')) return [];
  const bare = trimEnd(word.replace(/^(?:[([{'‘*]+|\p{L}+:(?!\d))/u, ''));
  return BARE_START.test(bare) && COMMON_ENDING.test(bare) && asWebLink(bare) ? [bare] : [];
}

/** The web links in a text, as written, each once. */
export function findLinks(text: string): string[] {
  return [...new Set((text.match(WORD) ?? []).flatMap(linksIn))];
}
