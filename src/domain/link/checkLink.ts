import { NO_KNOWLEDGE, type Knowledge } from '../history/knowledge';
import { asWebLink, isWeb, parseAddress } from './address';
import { basicFindings } from './basicFindings';
import { brandFinding } from './brandFindings';
import { withoutHidden } from './hiddenCharacters';
import { splitHost } from './host';
import { looksLikePhishing } from './model/score';
import { nearMiss } from './nearMiss';
import { pathFindings } from './pathFindings';
import { innerLinks } from './redirects';
import { runsCode, schemeOf } from './schemes';
import { apparentAuthority, spellingFinding } from './spellingFindings';
import { FINDING_WEIGHTS, VERDICTS, type Address, type Finding, type LinkCheck, type Verdict } from './types';

/** No honest link is wrapped more often. The limit also keeps the check linear in the link's length. */
const MOST_WRAPPERS = 6;
/** The longest name that DNS can look up. A longer one leads nowhere. */
const MOST_HOST_LENGTH = 254;

function verdictOf(findings: Finding[]): Verdict {
  const weights = findings.map(({ code }) => FINDING_WEIGHTS[code]);
  if (weights.includes('danger') || weights.filter(weight => weight === 'counted').length >= 2) return 'danger';
  return weights.length > 0 ? 'caution' : 'safe';
}

const severity = ({ verdict }: { verdict: Verdict }): number => VERDICTS.indexOf(verdict);

function findingsOf(text: string, address: Address, knowledge: Knowledge): Finding[] {
  const host = splitHost(address);
  const authority = apparentAuthority(text).split('\\', 1)[0];
  const findings = [
    ...basicFindings(address, host, authority),
    spellingFinding(text, address),
    ...pathFindings(address, host),
  ];
  if (!address.isIp && !host.isKnown && !findings.some(finding => finding?.code === 'SHORTENER')) {
    // The most specific reason is enough.
    const guess = (): Finding | null =>
      looksLikePhishing(host) ? { code: 'SUSPICIOUS_HOST', evidence: { host: address.host } } : null;
    findings.push(brandFinding(address, host) ?? nearMiss(address.site, knowledge.openedSites) ?? guess());
  }
  return findings.filter(finding => finding !== null);
}

function check(text: string, knowledge: Knowledge, depth: number): LinkCheck {
  const link = asWebLink(text) ?? text;
  const address = parseAddress(link);
  const refuse = (finding: Finding): LinkCheck => ({
    text,
    address,
    verdict: 'danger',
    findings: [finding],
    canOpen: false,
  });
  const scheme = schemeOf(withoutHidden(link));
  if (runsCode(scheme)) return refuse({ code: 'RUNS_CODE', evidence: { scheme: `${scheme}:` } });
  if (!address || address.host.length > MOST_HOST_LENGTH) return { ...refuse({ code: 'UNPARSEABLE' }), address: null };

  const findings = findingsOf(link, address, knowledge);
  const carried = isWeb(address) ? innerLinks(address) : [];
  if (carried.length > 0 && depth === MOST_WRAPPERS) findings.push({ code: 'NESTED_REDIRECTS' });
  const own: LinkCheck = { text, address, verdict: verdictOf(findings), findings, canOpen: true };
  if (depth === MOST_WRAPPERS) return own;

  const [inner] = carried
    .map(innerText => check(innerText, knowledge, depth + 1))
    .filter(other => other.address?.site !== address.site || other.inner || severity(other) > severity(own))
    .sort((a, b) => severity(b) - severity(a));
  if (!inner) return own;
  const added = inner.findings.filter(({ code }) => !findings.some(finding => finding.code === code));
  return {
    ...own,
    inner,
    findings: [...findings, ...added],
    verdict: VERDICTS[Math.max(severity(own), severity(inner))],
  };
}

/** Judges a link by its address alone. It never throws, and takes time in proportion to the link's length. */
export function checkLink(text: string, knowledge: Knowledge = NO_KNOWLEDGE): LinkCheck {
  return check(text.trim(), knowledge, 0);
}

/** Where a link ends up, through every wrapper. */
export function finalLink(link: LinkCheck): LinkCheck {
  return link.inner ? finalLink(link.inner) : link;
}
