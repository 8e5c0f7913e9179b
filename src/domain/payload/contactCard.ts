export interface Labelled {
  /** Lower case, such as `mobile`, `work`, `home` or `fax`; or the card's own words; or empty. */
  label: string;
  value: string;
}

export interface PostalAddress {
  label: string;
  street: string;
  city: string;
  region: string;
  postcode: string;
  country: string;
}

/** Absent values are empty. */
export interface ContactCard {
  name: string;
  givenName: string;
  familyName: string;
  org: string;
  jobTitle: string;
  phones: Labelled[];
  emails: Labelled[];
  addresses: PostalAddress[];
  sites: string[];
  /** `YYYY-MM-DD`. */
  birthday: string;
  note: string;
}

/** Fills in what is missing, drops empty entries, and is null for a card with nothing on it. */
export function completeCard(parts: Partial<ContactCard>): ContactCard | null {
  const { givenName = '', familyName = '', org = '', jobTitle = '', birthday = '', note = '' } = parts;
  const filled = (entries: Labelled[] = []): Labelled[] =>
    entries.map(({ label, value }) => ({ label, value: value.trim() })).filter(({ value }) => value);
  const card: ContactCard = {
    name: parts.name || `${givenName} ${familyName}`.trim(),
    givenName,
    familyName,
    org,
    jobTitle,
    phones: filled(parts.phones),
    emails: filled(parts.emails),
    addresses: (parts.addresses ?? []).filter(address => addressLine(address)),
    sites: (parts.sites ?? []).filter(Boolean),
    birthday: /^(\d{4})-?(\d\d)-?(\d\d)/.exec(birthday)?.slice(1).join('-') ?? '',
    note,
  };
  return card.name || org || card.phones.length > 0 || card.emails.length > 0 ? card : null;
}

export function addressLine({ street, postcode, city, region, country }: PostalAddress): string {
  return [street, `${postcode} ${city}`.trim(), region, country].filter(Boolean).join(', ');
}

/** An address that came as one line. */
export function unstructuredAddress(street: string): PostalAddress {
  return { label: '', street, city: '', region: '', postcode: '', country: '' };
}
