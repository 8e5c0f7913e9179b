import { asWebLink, parseAddress, registered } from '../link/address';
import { keyedFields, valueOf } from './keyedFields';
import type { PayloadOf } from './types';

/** A link followed by words is a note with a link in it. A space inside a file name or a query is not that. */
function runsOnIntoProse(link: string): boolean {
  const [first, ...words] = link.split(/[ \r\n\u3000]+/);
  if (words.length === 0) return false;
  if (/[\r\n]/.test(link) || words.some(word => /^https?:/i.test(word))) return true;
  const address = parseAddress(first);
  if (!address || !(address.isIp || registered(address.host)))
    return parseAddress(link) !== null && !link.includes('@');
  const isInFileName = address.path !== '/' && /\.[a-z]{2,4}$/i.test(link) && words.length <= 4;
  return !isInFileName && !address.query.includes('=');
}

export function parseWebLink(text: string): PayloadOf<'url'> | null {
  const link = asWebLink(text);
  if (!link || /^https?:\s/i.test(link) || runsOnIntoProse(link)) return null;
  return { type: 'url', link: text, href: parseAddress(link)?.href ?? '' };
}

/** `URLTO:title:address`, where the title may be missing altogether. */
export function parseUrlTo(rest: string): PayloadOf<'url'> | null {
  return parseWebLink(/^https?:/i.test(rest) ? rest : rest.slice(rest.indexOf(':') + 1).trim());
}

export function parseBookmark(body: string): PayloadOf<'url'> | null {
  return parseWebLink(valueOf(keyedFields(body, /^\s*(TITLE|URL):/i), 'URL').trim());
}
