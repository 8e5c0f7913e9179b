import type { Code } from './code';
import { NO_KNOWLEDGE, type Knowledge } from './history/knowledge';
import { checkLink, finalLink } from './link/checkLink';
import type { LinkCheck } from './link/types';
import { linksInside } from './payload/linksInside';
import { parsePayload } from './payload/parsePayload';
import type { Payload } from './payload/types';
import { warningOf, type Warning } from './payload/warnings';

/** Checking more would stall the sheet. The others stay visible in the full text, and cannot be opened. */
const MOST_INNER_LINKS = 200;

export interface Description {
  payload: Payload;
  /** The code's own verdict. Only a web link has one, and a link that runs code or reads files. */
  link: LinkCheck | null;
  innerLinks: LinkCheck[];
  warning: Warning | null;
}

function ownLink(code: Code, payload: Payload): string | null {
  if (payload.type === 'url') return payload.link;
  return payload.type === 'applink' && payload.kind === 'script' ? code.text : null;
}

/** Everything that the app says about a code. */
export function describeCode(code: Code, knowledge: Knowledge = NO_KNOWLEDGE): Description {
  const payload = parsePayload(code);
  const own = ownLink(code, payload);
  // A link in one part of a code may be cut short.
  const inner = code.part ? [] : linksInside(payload).slice(0, MOST_INNER_LINKS);
  return {
    payload,
    link: own === null ? null : checkLink(own, knowledge),
    innerLinks: inner.map(link => checkLink(link, knowledge)),
    warning: warningOf(payload, knowledge),
  };
}

/** This is how a sticker beside a real code looks. */
export function leadToDifferentSites(descriptions: Description[]): boolean {
  const sites = descriptions.flatMap(({ link }) => (link && finalLink(link).address?.site) || []);
  return new Set(sites).size > 1;
}
