import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseAddress } from '../../src/domain/link/address';
import { splitHost, type Host } from '../../src/domain/link/host';

export interface Example {
  host: Host;
  /** 1 for phishing, 0 for honest. */
  label: number;
  weight: number;
  /** All hosts of one site share a fold, so that no site is scored by a table that has seen it. */
  fold: number;
}

export const FOLDS = 5;

/** Small businesses are what real codes lead to, so a false alarm there costs more. */
const SOURCE_WEIGHTS: Record<string, number> = { 'osm-food': 2, 'phishingdb-hosts': 0.5, jpcert: 0.5, tweetfeed: 0.7 };

function readExamples(file: string, label: number): Example[] {
  const byHost = new Map<string, Example>();
  for (const line of readFileSync(file, 'utf8').trim().split('\n').slice(1)) {
    const [url, source] = line.split('\t');
    const address = parseAddress(url);
    const host = address && !address.isIp ? splitHost(address) : null;
    if (!address || !host || host.isKnown || host.label.startsWith('xn--')) continue;
    const fold = [...address.site].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 1_000_003, 0) % FOLDS;
    byHost.set(`${host.subdomain} ${host.label} ${host.ending}`, {
      host,
      label,
      fold,
      weight: SOURCE_WEIGHTS[source] ?? 1,
    });
  }
  return [...byHost.values()];
}

/** One example a host, from `phishing.tsv` and `benign.tsv`, in a seeded random order. */
export function loadExamples(folder: string): Example[] {
  const examples = [...readExamples(join(folder, 'phishing.tsv'), 1), ...readExamples(join(folder, 'benign.tsv'), 0)];
  let seed = 1;
  const keyed = examples.map(example => ({ example, key: (seed = (seed * 48_271) % 2_147_483_647) }));
  return keyed.sort((a, b) => a.key - b.key).map(({ example }) => example);
}
