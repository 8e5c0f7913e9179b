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
