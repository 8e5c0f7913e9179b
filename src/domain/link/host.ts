import { BRANDS_BY_NAME, BRANDS_BY_SITE } from './brands';
import popularSites from './generated/popularSites.json';
import rules from './rules.json';
import type { Address } from './types';

const FREE_HOSTING = new Set(rules.freeHosting);
const POPULAR = new Set(popularSites);
export const RISKY_TLDS = new Set(rules.riskyTlds);

/** Only a state can register these. */
const OFFICIAL_ENDING = /^(?:gov|mil|(?:gov|gouv|nhs|police)\.(?:uk|fr|au|ie|sg|nz)|(?:go|lg)\.(?:jp|kr))$/;

/** Country endings that are sold worldwide, or are a slip of `.com`: a brand's name there is no country site. */
const OPEN_COUNTRY_ENDINGS = new Set(['co', 'cm', 'om', 'cc', 'ws', 'su', 'to', 'la', 'my.id', 'biz.id']);

/** A host name, split by who chose each part. */
export interface Host {
  /** The labels in front of `label`, without `www`. */
  subdomain: string;
  /** The label that the site's owner chose. */
  label: string;
  /** The public suffix, or the hosting service's domain. */
  ending: string;
  /** Whether anyone can have a name here in a minute. */
  isHosted: boolean;
  /** A brand's, a government's or one of the most linked sites. */
  isKnown: boolean;
}

function isBrandCountrySite(label: string, ending: string): boolean {
  const brand = BRANDS_BY_NAME.get(label.replace(/-/g, ''));
  const isCountry = /^(?:com|(?:com?\.)?[a-z]{2})$/.test(ending) && !OPEN_COUNTRY_ENDINGS.has(ending);
  return !!brand && isCountry && !RISKY_TLDS.has(ending);
}

export function splitHost({ host, site, ending: suffix, hasPrivateEnding }: Address): Host {
  const name = host.replace(/\.$/, '').replace(/^www\d?\.(?=.*\.)/, '');
  const isTenant = FREE_HOSTING.has(site) && name !== site;
  const ending = isTenant ? site : suffix;
  const labels = name.slice(0, Math.max(0, name.length - ending.length - 1)).split('.');
  const label = labels.pop() ?? '';
  const isHosted = isTenant || (hasPrivateEnding && label !== '');
  const isListed = BRANDS_BY_SITE.has(site) || POPULAR.has(site) || OFFICIAL_ENDING.test(ending);
  return {
    subdomain: labels.join('.'),
    label,
    ending,
    isHosted,
    isKnown: !isHosted && (isListed || isBrandCountrySite(label, ending)),
  };
}
