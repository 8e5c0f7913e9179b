import { completeCard, type ContactCard } from './contactCard';
import { contentLines, escapeText, lineParts, lineText, writeLines, type ContentLine } from './contentLines';

/** vCard's types by our label, the most telling first: a work fax is a fax. */
const TYPES = new Map([
  ['fax', 'FAX'],
  ['mobile', 'CELL'],
  ['pager', 'PAGER'],
  ['work', 'WORK'],
  ['home', 'HOME'],
]);

export function parseVcard(text: string): ContactCard | null {
  const lines = contentLines(text);
  const end = lines.findIndex(({ name }) => name === 'END');
  const card = end < 0 ? lines : lines.slice(0, end);
  const all = (wanted: string): ContentLine[] => card.filter(({ name }) => name === wanted);
  const ownLabels = new Map(
    all('X-ABLABEL').map(line => [line.group, lineText(line).replace(/^_\$!<(.*)>!\$_$/, '$1')]),
  );

  function labelOf({ group, parameters }: ContentLine): string {
    const types = parameters.flatMap(parameter =>
      parameter
        .toUpperCase()
        .replace(/^TYPE=/, '')
        .split(','),
    );
    return (group && ownLabels.get(group)) || ([...TYPES].find(([, type]) => types.includes(type))?.[0] ?? '');
  }

  const [familyName, givenName] = lineParts(all('N')[0]);
  return completeCard({
    name: lineText(all('FN')[0]),
    givenName,
    familyName,
    org: lineParts(all('ORG')[0]).filter(Boolean).join(', '),
    jobTitle: lineText(all('TITLE')[0]),
    phones: all('TEL').map(line => ({ label: labelOf(line), value: lineText(line).replace(/^tel:/i, '') })),
    emails: all('EMAIL').map(line => ({ label: labelOf(line), value: lineText(line).replace(/^mailto:/i, '') })),
    addresses: all('ADR').map(line => {
      const [box, unit, street, city = '', region = '', postcode = '', country = ''] = lineParts(line);
      return {
        label: labelOf(line),
        street: [street, unit, box].filter(Boolean).join(', '),
        city,
        region,
        postcode,
        country,
      };
    }),
    sites: all('URL').map(lineText),
    birthday: lineText(all('BDAY')[0]),
    note: lineText(all('NOTE')[0]),
  });
}

type Line = [string, string];

/** A label that vCard has no type for is written as Apple writes it, which Android reads too. */
function labelledLines(name: string, entries: { label: string; value: string }[]): Line[] {
  return entries.flatMap(({ label, value }, index): Line[] => {
    const type = TYPES.get(label);
    if (type || !label) return [[type ? `${name};TYPE=${type}` : name, value]];
    const group = `${name}${index + 1}`;
    return [
      [`${group}.${name}`, value],
      [`${group}.X-ABLabel`, escapeText(label)],
    ];
  });
}

export function writeVcard(card: ContactCard): string {
  const parts = (values: string[]): string => values.map(escapeText).join(';');
  const escaped = (entries: ContactCard['phones']): ContactCard['phones'] =>
    entries.map(({ label, value }) => ({ label, value: escapeText(value) }));
  const addresses = card.addresses.map(({ label, street, city, region, postcode, country }) => ({
    label,
    value: parts(['', '', street, city, region, postcode, country]),
  }));
  return writeLines([
    ['BEGIN', 'VCARD'],
    ['VERSION', '3.0'],
    ['N', parts([card.familyName, card.givenName || card.familyName ? card.givenName : card.name, '', '', ''])],
    ['FN', escapeText(card.name || card.org)],
    ['ORG', escapeText(card.org)],
    ['TITLE', escapeText(card.jobTitle)],
    ...labelledLines('TEL', escaped(card.phones)),
    ...labelledLines('EMAIL', escaped(card.emails)),
    ...labelledLines('ADR', addresses),
    ...card.sites.map((site): Line => ['URL', site.replace(/[\r\n]/g, '')]),
    ['BDAY', card.birthday],
    ['NOTE', escapeText(card.note)],
    ['END', 'VCARD'],
  ]);
}
