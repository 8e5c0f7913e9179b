/** From the mildest. */
export const VERDICTS = ['safe', 'caution', 'danger'] as const;
export type Verdict = (typeof VERDICTS)[number];

/**
 * What each finding does to the verdict. Two `counted` findings make danger. `weak` ones make caution, however many
 * there are. Only plain proof of deception is `danger` by itself.
 */
export const FINDING_WEIGHTS = {
  NOT_HTTPS: 'counted',
  IP_HOST: 'danger',
  PUNYCODE: 'counted',
  MIXED_SCRIPT: 'danger',
  USERINFO_DECEPTION: 'danger',
  DEEP_SUBDOMAIN: 'counted',
  SHORTENER: 'counted',
  RISKY_TLD: 'counted',
  UNPARSEABLE: 'danger',
  RUNS_CODE: 'danger',
  DISGUISED_HOST: 'danger',
  NESTED_REDIRECTS: 'danger',
  BRAND_DOMAIN: 'danger',
  BRAND_LOOKALIKE: 'danger',
  BRAND_NAME: 'weak',
  BRAND_TYPO: 'weak',
  BRAND_IN_PATH: 'weak',
  HIDDEN_CHARACTERS: 'weak',
  DOWNLOAD: 'weak',
  ANONYMOUS_PAGE: 'weak',
  PLANTED_PAGE: 'weak',
  NEAR_MISS: 'weak',
  SUSPICIOUS_HOST: 'weak',
} as const;

export type FindingCode = keyof typeof FINDING_WEIGHTS;

export interface Finding {
  code: FindingCode;
  /** The values that the finding's explanation names. */
  evidence?: Record<string, string>;
}

/** One parse of an address: what is shown, what is checked and what is opened. */
export interface Address {
  /** The WHATWG serialisation. */
  href: string;
  scheme: string;
  /** In ASCII, without the port. Empty when the scheme has no host. */
  host: string;
  unicodeHost: string;
  /** The registrable domain, without a final dot; or the whole host when it has none. */
  site: string;
  /** The public suffix, such as `co.uk` or `github.io`. Empty for an IP address. */
  ending: string;
  /** Whether the ending belongs to a hosting service instead of a registry. */
  hasPrivateEnding: boolean;
  isIp: boolean;
  /** What stands before an `@`, which is not part of the destination. */
  userinfo: string;
  path: string;
  /** Without the `?`. */
  query: string;
}

export interface LinkCheck {
  /** The link as it was written. */
  text: string;
  /** Null when it cannot be parsed. */
  address: Address | null;
  verdict: Verdict;
  /** A redirect wrapper's findings include those of its inner link. */
  findings: Finding[];
  /** False for a link that cannot be parsed, runs code or reads files. */
  canOpen: boolean;
  /** Where a redirect wrapper leads. */
  inner?: LinkCheck;
}
