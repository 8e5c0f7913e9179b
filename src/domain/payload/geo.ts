import { percentEncode, queryValues, splitOnce } from '../link/query';
import type { Geo } from './types';

const POINT = /^\s*([+-]?\d*\.?\d+)(?:\s|%20)*,(?:\s|%20)*([+-]?\d*\.?\d+)(?:$|[,;\s(])/;
const LONGEST_POINT = 100;

export function parseGeo(rest: string): Geo | null {
  const [path, query] = splitOnce(rest.replace(/^\/\//, ''), '?');
  const search = queryValues(query, true)('q');
  const [own, searched] = [path, search].map(text => POINT.exec(text.slice(0, LONGEST_POINT))?.slice(1).map(Number));
  // Android writes 0,0 and puts the point in the query.
  const point = own?.some(Boolean) ? own : (searched ?? own);
  if (!point || Math.abs(point[0]) > 90 || Math.abs(point[1]) > 180) return null;
  const label = searched ? splitOnce(search, '(')[1].replace(/\)$/, '') : search;
  return { type: 'geo', lat: point[0], lon: point[1], label };
}

/** Whether the code gives an address to look up instead of a point. */
export function isSearch({ lat, lon, label }: Omit<Geo, 'type'>): boolean {
  return lat === 0 && lon === 0 && label !== '';
}

export function writeGeo(place: Omit<Geo, 'type'>): string {
  const point = `${place.lat},${place.lon}`;
  if (isSearch(place)) return `geo:0,0?q=${percentEncode(place.label)}`;
  return `geo:${point}?q=${point}${place.label ? `(${percentEncode(place.label.replace(/[()]/g, ''))})` : ''}`;
}

/** Apple Maps does not take `geo:`. */
export function writeAppleMaps(place: Omit<Geo, 'type'>): string {
  const point = `${place.lat},${place.lon}`;
  return `maps://?${isSearch(place) ? '' : `ll=${point}&`}q=${percentEncode(place.label || point)}`;
}
