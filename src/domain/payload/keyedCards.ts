import { completeCard, unstructuredAddress, type ContactCard, type Labelled } from './contactCard';
import { keyedFields, splitUnescaped, unescapeField, valueOf, valuesOf } from './keyedFields';

const labelled = (label: string, values: string[]): Labelled[] => values.map(value => ({ label, value }));
const commaParts = (raw: string): string[] => splitUnescaped(raw, ',').map(part => unescapeField(part).trim());

export function parseMecard(body: string): ContactCard | null {
  const fields = keyedFields(body);
  const [familyName, ...given] = commaParts(fields.find(({ key }) => key === 'N')?.raw ?? '');
  return completeCard({
    familyName,
    givenName: given.join(' '),
    org: valueOf(fields, 'ORG'),
    jobTitle: valueOf(fields, 'TITLE'),
    phones: labelled('', [...valuesOf(fields, 'TEL'), ...valuesOf(fields, 'TEL-AV')]),
    emails: labelled('', valuesOf(fields, 'EMAIL')),
    addresses: fields
      .filter(({ key }) => key === 'ADR')
      .map(({ raw }) => unstructuredAddress(commaParts(raw).filter(Boolean).join(', '))),
    sites: valuesOf(fields, 'URL'),
    birthday: valueOf(fields, 'BDAY'),
    note: valueOf(fields, 'NOTE') || valueOf(fields, 'MEMORY'),
  });
}

const BIZCARD_PHONES: Record<string, string> = { B: 'work', M: 'mobile', F: 'fax' };

export function parseBizcard(body: string): ContactCard | null {
  const fields = keyedFields(body);
  return completeCard({
    givenName: valueOf(fields, 'N'),
    familyName: valueOf(fields, 'X'),
    org: valueOf(fields, 'C'),
    jobTitle: valueOf(fields, 'T'),
    phones: fields
      .filter(({ key }) => key in BIZCARD_PHONES)
      .map(({ key, raw }) => ({ label: BIZCARD_PHONES[key], value: unescapeField(raw) })),
    emails: labelled('', valuesOf(fields, 'E')),
    addresses: valuesOf(fields, 'A').map(unstructuredAddress),
  });
}
