import { BRAND_FAMILIES, DISTINCT_BRANDS, LURE_WORDS, ORDINARY_BRANDS } from './list';

export interface Brand {
  /** Without hyphens. */
  name: string;
  home: string;
  isOrdinaryWord: boolean;
  /** Endings under which any site may carry the name. */
  familyEndings: string[];
}

export const BRANDS_BY_NAME = new Map<string, Brand>();
export const BRANDS_BY_SITE = new Map<string, Brand>();

function register(list: string, isOrdinaryWord: boolean): void {
  for (const entry of list.split(',')) {
    const [home, ...others] = entry.trim().split(' ');
    const label = home.split('.')[0].replace(/-/g, '');
    const brand: Brand = { name: label, home, isOrdinaryWord, familyEndings: BRAND_FAMILIES[home] ?? [] };
    BRANDS_BY_SITE.set(home, brand);
    // `my.gov.au` and `bt.com` have no name worth looking for, apart from the ones listed after them.
    if (label.length > 2 && label !== 'gov' && label !== 'cash') BRANDS_BY_NAME.set(label, brand);
    for (const other of others) {
      if (other.includes('.')) BRANDS_BY_SITE.set(other, brand);
      else BRANDS_BY_NAME.set(other, { ...brand, name: other });
    }
  }
}

register(DISTINCT_BRANDS, false);
register(Object.keys(BRAND_FAMILIES).join(','), false);
register(ORDINARY_BRANDS, true);

/** Indexed by their first two letters, so that a host is compared with a handful and not with all. */
export const BRANDS_BY_START = new Map<string, Brand[]>();
for (const brand of BRANDS_BY_NAME.values()) {
  const start = brand.name.slice(0, 2);
  BRANDS_BY_START.set(start, [...(BRANDS_BY_START.get(start) ?? []), brand]);
}

const LURE = new RegExp(LURE_WORDS.join('|'), 'g');

export function countLures(text: string): number {
  return text.match(LURE)?.length ?? 0;
}
