export type Verdict = 'safe' | 'caution' | 'danger';

export type FindingCode =
  | 'NOT_HTTPS'
  | 'IP_HOST'
  | 'PUNYCODE'
  | 'MIXED_SCRIPT'
  | 'USERINFO_DECEPTION'
  | 'DEEP_SUBDOMAIN'
  | 'SHORTENER'
  | 'RISKY_TLD'
  | 'UNPARSEABLE';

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
  /** The registrable domain, which `host` ends with; or the whole host when it has none. */
  site: string;
}

export interface LinkCheck {
  /** The link as it was written. */
  text: string;
  /** Null when it cannot be parsed. */
  address: Address | null;
  verdict: Verdict;
  findings: Finding[];
  /** False for a link that cannot be parsed, runs code or reads files. */
  canOpen: boolean;
  /** Where a redirect wrapper leads. */
  inner?: LinkCheck;
}
