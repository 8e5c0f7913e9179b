import fc from 'fast-check';
import { codeAsJson } from '../../cli/report';
import { FORMATS, type Format } from '../code';
import { describeCode } from '../describe';
import { NO_KNOWLEDGE } from '../history/knowledge';
import { isCharacterSetGuessed, readAs } from './characterSets';
import { writeMailto } from './email';
import { writeIcs } from './event';
import cases from './fixtures/payloads.json';
import { writeOtp } from './otp';
import { parsePayload } from './parsePayload';
import { writeSms, writeTel } from './phone';
import { holdsSecret, maskedText } from './secrets';
import type { PayloadOf, PayloadType } from './types';
import { writeVcard } from './vcard';

const parse = <Type extends PayloadType>(text: string) => parsePayload({ format: 'QR', text }) as PayloadOf<Type>;
const describe = (text: string, knowledge = NO_KNOWLEDGE) => describeCode({ format: 'QR', text }, knowledge);
const raw = (wanted: string) => cases.find(({ id }) => id === wanted)?.raw ?? '';

test.each(cases)('$id', ({ raw: text, format, type, expect: fields }) => {
  expect(codeAsJson({ text, format: format as Format })).toMatchObject({ type, fields });
});

test.each([
  ['WIFI:S:a;P:un;escaped\\n;T:WPA;;', { password: 'un;escaped\\n' }],
  ['WIFI:T:WPA3;S:a;P:12345678;;\n', { security: 'SAE' }],
  ['sms:+12025550151;body=Hi%20there', { type: 'sms', number: '+12025550151', body: 'Hi there' }],
  ['https://example.org/my menu.pdf', { type: 'url', href: 'https://example.org/my%20menu.pdf' }],
  ['https://example.org is our site', { type: 'text' }],
  ['Data: 12 May', { type: 'text' }],
  ['geo:0,0?q=Alexanderplatz+1,+Berlin', { type: 'geo', label: 'Alexanderplatz 1, Berlin' }],
  ['BEGIN:VEVENT\nDTSTART;TZID=America/New_York:20271107T013000\nEND:VEVENT', { start: '2027-11-07T01:30:00-04:00' }],
  [
    'BEGIN:VEVENT\nDTSTART;TZID=W. Europe Standard Time:20270110T100000\nEND:VEVENT',
    { start: '2027-01-10T10:00:00+01:00' },
  ],
  ['BEGIN:VEVENT\nDTSTART:20270230T100000\nEND:VEVENT', { type: 'text' }],
  [raw('epc-v2').replace('DE97', 'DE98'), { type: 'text' }],
  [raw('swiss-qrr').replace('700429', '700428'), { type: 'text' }],
  [raw('bitcoin').replace('kud22', 'kud23'), { type: 'text' }],
  ['(01)09521234500025(17)280600(10)A1', { type: 'product', expiry: '2028-06', lot: 'A1' }],
  ['\x00\x01\x02', { type: 'text', isBinary: true }],
])('%j', (text, fields) => {
  expect(parse(text)).toMatchObject(fields);
});

test("a calendar's own zone is followed into summer time", () => {
  const rule = (kind: string, from: string, to: string, month: number) =>
    `BEGIN:${kind}\nDTSTART:16010101T020000\nTZOFFSETFROM:${from}\nTZOFFSETTO:${to}\nRRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=${month}\nEND:${kind}`;
  const zone = `BEGIN:VTIMEZONE\nTZID:Custom\n${rule('STANDARD', '+0200', '+0100', 10)}\n${rule('DAYLIGHT', '+0100', '+0200', 3)}\nEND:VTIMEZONE`;
  expect(
    parse(`BEGIN:VCALENDAR\n${zone}\nBEGIN:VEVENT\nDTSTART;TZID=Custom:20270710T180000\nEND:VEVENT`),
  ).toMatchObject({ start: '2027-07-10T18:00:00+02:00' });
});

test.each([
  ['WIFI:S:a;T:nopass;;', 'OPEN_NETWORK'],
  [raw('wifi-hidden-wep'), 'WEP_NETWORK'],
  [raw('tel-ussd'), 'SERVICE_CODE'],
  ['tel:+12025550140,,1#', undefined],
  [raw('smsto-no-body'), 'SHORT_CODE'],
  [raw('mailto-cc'), 'HIDDEN_RECIPIENTS'],
  ['BEGIN:VEVENT\nDTSTART;TZID=Nowhere:20270110T100000', 'UNKNOWN_ZONE'],
])('%j warns of %s', (text, code) => {
  expect(describe(text).warning?.code).toBe(code);
});

test('a known payee with another account is reported', () => {
  const known = (account: string) => ({ ...NO_KNOWLEDGE, payees: [{ payee: 'MUSTERVEREIN GRUN EV', account }] });
  expect(describe(raw('epc-v2'), known('AT049999900000054321')).warning).toEqual({
    code: 'ACCOUNT_CHANGED',
    evidence: 'AT049999900000054321',
  });
  expect(describe(raw('epc-v2'), known('DE97999999990000012345')).warning).toBeNull();
});

const BAD = 'http://10.0.0.1/x';
test.each([
  `See (${BAD}).`,
  `MECARD:N:a;URL:${BAD};;`,
  `BEGIN:VCARD\nFN:a\nNOTE:go to ${BAD}`,
  `BEGIN:VEVENT\nDTSTART:20270110\nLOCATION:${BAD}`,
  `SMSTO:+12025550150:${BAD}`,
  `mailto:a@example.org?body=${encodeURIComponent(BAD)}`,
  `intent://x#Intent;scheme=demo;S.browser_fallback_url=${encodeURIComponent(BAD)};end`,
  `microsoft-edge:${BAD}`,
])('the link inside %j is checked', text => {
  expect(describe(text)).toMatchObject({ link: null, innerLinks: [{ text: BAD, verdict: 'danger' }] });
});

test('a lone part has no verdict and no links', () => {
  expect(describeCode({ format: 'QR', text: BAD, part: { id: '1', index: 0, count: 2 } })).toMatchObject({
    payload: { type: 'text' },
    link: null,
    innerLinks: [],
  });
});

test('a hand-off holds only what was shown', () => {
  expect(writeMailto(parse<'email'>('mailto:a@example.org?subject=x%0D%0ABcc:e@example.net&attach=/etc/passwd'))).toBe(
    'mailto:a@example.org?subject=x%20Bcc%3Ae%40example.net',
  );
  expect(writeSms(parse<'sms'>('SMSTO:+1 202 555:a&cc=b'))).toBe('sms:+1202555?body=a%26cc%3Db');
  expect(writeTel('+49 (0)30 123;ext=4')).toBe('tel:+4930123,4');
  const otp = `${raw('otp-basic')}&image=https://example.org/t.png`;
  expect(writeOtp(otp, parse<'otp'>(otp))).toBe(raw('otp-basic'));
  expect(writeIcs(parse<'event'>(raw('event-duration')), 'id', new Date(0))).not.toMatch(/ALARM|Reminder/);
  expect(parse<'applink'>('intent://x#Intent;scheme=file;component=a/.B;end').target).toBe('');
});

test('every card and event survives being handed on', () => {
  for (const { raw: text } of cases.filter(({ type }) => type === 'contact')) {
    const { givenName, ...card } = parse<'contact'>(text).card;
    expect(parse<'contact'>(writeVcard({ ...card, givenName })).card).toMatchObject(card);
  }
  for (const { raw: text } of cases.filter(({ type }) => type === 'event')) {
    const event = parse<'event'>(text);
    const again = parse<'event'>(writeIcs(event, 'id', new Date(0)));
    expect([again.title, Date.parse(again.start), Date.parse(again.end)]).toEqual([
      event.title,
      Date.parse(event.start),
      Date.parse(event.end),
    ]);
  }
});

test.each([
  [raw('otp-basic'), 'Q336IN72'],
  [raw('otp-migration'), 'Ch8KFDw2'],
  [raw('app-fido'), '76778291'],
  [raw('app-esim'), 'AB12'],
  ['Backup: OTPAUTH://totp/a?secret=ABCDEF and more', 'ABCDEF'],
  ['https://esimsetup.apple.com/esim_qrcode_provisioning?carddata=LPA:1$smdp.example.com$AB12', 'AB12'],
])('%s is a secret, and is masked', (text, secret) => {
  expect([holdsSecret(text), maskedText(text).includes(secret)]).toEqual([true, false]);
});

test('a Wi-Fi password is masked however it is written', () => {
  expect(['wifi:p:a;b\\;c;S:Home;;', 'Join WIFI:S:x;P:abc;;'].map(maskedText)).toEqual([
    'wifi:p:••••••••;S:Home;;',
    'Join WIFI:S:x;P:••••••••;;',
  ]);
});

test('bytes without ECI can be read as another character set', () => {
  const code = { format: 'QR', text: 'ÇÑ±Û', bytes: 'c7d1b1db', symbology: ']Q1' } as const;
  expect([
    isCharacterSetGuessed(code),
    isCharacterSetGuessed({ ...code, symbology: ']Q2' }),
    readAs(code, 'EUC-KR').text,
  ]).toEqual([true, false, '한글']);
});

test('no damage to any payload makes a parser throw', () => {
  const damage = fc.tuple(
    fc.constantFrom(...cases),
    fc.nat(200),
    fc.nat(12),
    fc.oneof(fc.constantFrom(...';:\\%=\n"?&#,'), fc.string({ unit: 'binary', maxLength: 4 })),
  );
  fc.assert(
    fc.property(damage, fc.constantFrom(...FORMATS), ([{ raw: whole }, at, cut, inserted], format) => {
      const text = whole.slice(0, at % whole.length) + inserted + whole.slice((at % whole.length) + cut);
      const { payload } = describeCode({ format, text });
      if (payload.type === 'text') expect(payload.text).toBe(text);
    }),
    { numRuns: 5000 },
  );
});
