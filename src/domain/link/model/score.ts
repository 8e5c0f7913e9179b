import model from '../generated/hostModel.json';
import type { Host } from '../host';
import { featuresOf } from './features';
import { forestScore, unpack } from './format';

/** Set on held-out links, to keep false alarms under 2% with room to spare. */
const ALARM_SCORE = 2;

const TABLES = unpack(model);

function hostScore(host: Host): number {
  return forestScore(model.trees, featuresOf(host, TABLES));
}

/** The model has seen no honest international name, and no private network, so it has no opinion on those. */
export function looksLikePhishing(host: Host): boolean {
  const isForeignToModel =
    host.label === '' || (!host.isHosted && `${host.subdomain}.${host.label}.${host.ending}`.includes('xn--'));
  return (
    !isForeignToModel && !/^(?:example|test|local|lan|invalid)$/.test(host.ending) && hostScore(host) > ALARM_SCORE
  );
}
