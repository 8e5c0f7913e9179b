import { fromBase64url } from '@exodus/bytes/base64.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { asWebLink } from './address';
import { percentDecode, queryPairs } from './query';
import { runsCode, schemeOf } from './schemes';
import type { Address } from './types';

const ABSOLUTE = /^\s*(?:https?:|[/\\]{2}(?=\w))/i;
/** These say where the visitor came from, not where they go. */
const ORIGIN_PARAMETER = /^(?:utm_.*|ref|referr?er|ref_url|origin|source|from)$/;
/** On these, a parameter is the destination even without a scheme. */
const DESTINATION_PARAMETER = /^(?:url|u|target|dest|destination|redirect(?:_?ur[il]|_?to)?|goto)$/;

function fromParameter(name: string, value: string, { path }: Address): string | null {
  if (ORIGIN_PARAMETER.test(name)) return null;
  // Mail filters encode an address once more each time they wrap it.
  const decoded = /^https?%(?:25)*3a/i.test(value) ? percentDecode(percentDecode(value)) : value;
  if (ABSOLUTE.test(decoded)) return decoded.trim().replace(/^[/\\]{2}/, 'https://');
  if (!DESTINATION_PARAMETER.test(name) && path !== '/url') return null;
  return runsCode(schemeOf(decoded)) ? decoded : asWebLink(decoded);
}

function fromBing(query: string): string | null {
  const encoded = /(?:^|&)u=a1([\w-]+)/.exec(query)?.[1];
  try {
    return encoded ? asWebLink(utf8toStringLoose(fromBase64url(encoded))) : null;
  } catch {
    return null;
  }
}

/** Wrappers that carry the destination in their host or path. */
function fromWrapper({ host, site, path, query }: Address): string | null {
  const rest = query ? `?${query}` : '';
  if (host.endsWith('.translate.goog')) {
    const inner = host.slice(0, -'.translate.goog'.length).replace(/--?/g, dashes => (dashes === '-' ? '.' : '-'));
    return `${query.includes('_x_tr_sch=http&') || query.endsWith('_x_tr_sch=http') ? 'http' : 'https'}://${inner}${path}`;
  }
  const isAmp = site === 'ampproject.org' || (/^(?:google|bing)\./.test(site) && path.startsWith('/amp/'));
  const amp = isAmp ? /^\/(?:amp|[cvi])\/(s\/)?(.+)/.exec(path) : null;
  if (amp) return `${amp[1] ? 'https' : 'http'}://${percentDecode(amp[2])}${rest}`;
  if (site === 'bing.com') return fromBing(query);
  if (site === 'urldefense.com') return /^\/v3\/__(.+?)(?:__;|$)/.exec(path + rest)?.[1] ?? null;
  if (site === 'proofpoint.com') {
    const encoded = /(?:^|&)u=(http[^&]+)/.exec(query)?.[1];
    return encoded ? percentDecode(encoded.replace(/-/g, '%').replace(/_/g, '/')) : null;
  }
  const inPath = /(?:\/RU=|\/C?L0\/)(https?(?:%3a|:)[^/]+)/i.exec(path)?.[1];
  return inPath ? percentDecode(inPath) : null;
}

/** The links that an address carries inside it and may send the visitor on to. */
export function innerLinks(address: Address): string[] {
  const wrapped = fromWrapper(address);
  if (wrapped) return [wrapped];
  if (address.query === '') return [];
  if (/^https?(?::|%3a)/i.test(address.query)) return [percentDecode(address.query)];
  return queryPairs(address.query).flatMap(([name, value]) => fromParameter(name, value, address) ?? []);
}
