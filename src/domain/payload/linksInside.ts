import { addressLine } from './contactCard';
import { findLinks } from './findLinks';
import { maskedText } from './secrets';
import type { Payload } from './types';
import { asWebLink } from '../link/address';
import { runsCode, schemeOf } from '../link/schemes';

/** A field that is meant to hold a link is checked whole, whatever its scheme or ending. */
function linkFields(values: string[]): string[] {
  return values.flatMap(value => (asWebLink(value) || runsCode(schemeOf(value)) ? [value] : findLinks(value)));
}

function carried(payload: Payload): string[] {
  const inTexts = (...texts: string[]): string[] => findLinks(texts.join('\n'));
  switch (payload.type) {
    case 'text':
      return inTexts(maskedText(payload.text));
    case 'contact': {
      const { sites, name, org, jobTitle, note, addresses } = payload.card;
      return [...linkFields(sites), ...inTexts(name, org, jobTitle, note, ...addresses.map(addressLine))];
    }
    case 'event':
      return [...linkFields([payload.url]), ...inTexts(payload.title, payload.location, payload.description)];
    case 'email':
      return inTexts(payload.subject, payload.body);
    case 'sms':
      return inTexts(payload.body);
    case 'payment':
      return inTexts(payload.message);
    case 'applink':
      return linkFields(payload.links);
    default:
      return [];
  }
}

/** The links that a payload carries, as written, each once. */
export function linksInside(payload: Payload): string[] {
  return [...new Set(carried(payload))];
}
