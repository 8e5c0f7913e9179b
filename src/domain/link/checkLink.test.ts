import fc from 'fast-check';
import { NO_KNOWLEDGE } from '../history/knowledge';
import { parseAddress } from './address';
import { checkLink, finalLink } from './checkLink';
import { revealHidden } from './hiddenCharacters';
import { withoutTracking } from './tracking';
import { VERDICTS } from './types';

const codesOf = (link: string) => checkLink(link).findings.map(({ code }) => code);

test.each([
  ['http://192.168.4.20/login', 'danger', ['NOT_HTTPS', 'IP_HOST']],
  ['https://0x7f000001/', 'danger', ['IP_HOST']],
  ['https://[::1]/', 'danger', ['IP_HOST']],
  ['http://example.org/', 'caution', ['NOT_HTTPS']],
  ['https://xn--pple-43d.com', 'danger', ['PUNYCODE', 'MIXED_SCRIPT', 'BRAND_LOOKALIKE']],
  ['https://аррӏе.com', 'danger', ['PUNYCODE', 'MIXED_SCRIPT', 'BRAND_LOOKALIKE']],
  ['https://pàypal.com', 'danger', ['PUNYCODE', 'BRAND_LOOKALIKE']],
  ...['münchen.de', '日本語.jp', '한국.kr', 'мвд.рф', 'ドメイン名例abc.jp'].map(host => [
    `https://${host}`,
    'caution',
    ['PUNYCODE'],
  ]),
  ['https://paypal.com@example.org/', 'danger', ['USERINFO_DECEPTION']],
  ['https://shady.example/paypal.com/login', 'danger', ['USERINFO_DECEPTION']],
  ['https://a.b.c.d.e.wikipedia.org/', 'caution', ['DEEP_SUBDOMAIN']],
  ...['bit.ly', 'www.bit.ly', 'bit.ly.', 'BIT.LY', 'qrco.de', 'me-qr.com', 'q-r.to'].map(host => [
    `https://${host}/abc`,
    'caution',
    ['SHORTENER'],
  ]),
  ['http://bit.ly/abc', 'danger', ['NOT_HTTPS', 'SHORTENER']],
  ['https://exa mple.com', 'danger', ['UNPARSEABLE']],
  ['https://paypal.com.secure-login.example', 'danger', ['BRAND_DOMAIN']],
  ['https://usps.com-track.example', 'danger', ['BRAND_DOMAIN']],
  ['https://paypal-secure.example', 'caution', ['BRAND_NAME']],
  ['https://sparkasse-sicherheit.com', 'caution', ['BRAND_NAME']],
  ...['paypa1.com', 'rnicrosoft.com', 'gooogle.com', 'netfilx.com', 'app1e.com'].map(host => [
    `https://${host}`,
    'caution',
    ['BRAND_TYPO'],
  ]),
  ['https://example.net\\@paypal.com/login', 'danger', ['DISGUISED_HOST']],
  ['https://exam\u200bple.org', 'danger', ['DISGUISED_HOST']],
  ['https://example.org/\u202egpj.html', 'caution', ['HIDDEN_CHARACTERS']],
  ['https://example.org/app.APK?v=2', 'caution', ['DOWNLOAD']],
  ['https://storage.googleapis.com/bucket/index.html', 'caution', ['ANONYMOUS_PAGE']],
  ['https://example.org/wp-includes/js/login.php', 'caution', ['PLANTED_PAGE']],
  ['https://x7kq2zzv-verify9.duckdns.org', 'caution', ['SUSPICIOUS_HOST']],
] as [string, string, string[]][])('%s is %s', (link, verdict, findings) => {
  expect([checkLink(link).verdict, codesOf(link)]).toEqual([verdict, findings]);
});

test('a risky ending counts towards danger, and weak findings never do', () => {
  expect(codesOf('https://menu.zip')).toContain('RISKY_TLD');
  expect(checkLink('http://menu.zip').verdict).toBe('danger');
  expect(checkLink('http://paypal-secure.example/\u200b/app.apk').verdict).toBe('caution');
});

test('the longest address that a code holds is checked, and a far longer one is refused', () => {
  expect([7000, 10_000].map(length => codesOf(`https://example.org/${'a'.repeat(length)}`))).toEqual([
    [],
    ['UNPARSEABLE'],
  ]);
});

test('a brand in the path counts on free hosting only', () => {
  expect(codesOf('https://someone.github.io/netflix-login')).toContain('BRAND_IN_PATH');
  expect(codesOf('https://example.org/netflix-login')).toEqual([]);
});

const HONEST =
  `example.org example.com/menu.pdf example.org/README.md example.kr/main.do github.com/socket.io instagram.com/cafe.berlin youtu.be/abc
  maps.app.goo.gl/x amazon.com.au google.co.kr paypal.de sparkasse-koelnbonn.de volksbank-stuttgart.de amazonia.org applebees.com
  finance.yahoo.co.jp orange-county.org a.b.c.d.wikipedia.org gasthaus-zur-linde.de seoul.go.kr service-public.fr`.split(
    /\s+/,
  );

test.each(HONEST)('%s stays green, also with /login or a code added', link => {
  expect(['', '/login', '/x7Kq2', '?c=x7Kq2'].map(tail => codesOf(`https://${link}${tail}`))).toEqual([[], [], [], []]);
});

test.each(['javascript:alert(1)', ' JaVa\tScript:x', 'data:text/html,x', 'file:///etc/passwd', '\u200bjavascript:x'])(
  '%j can never be opened',
  link => {
    expect(checkLink(link)).toMatchObject({ verdict: 'danger', canOpen: false, findings: [{ code: 'RUNS_CODE' }] });
  },
);

const INNER = 'https://paypal.com.evil.example/a';
const wrap = (link: string) => `https://www.google.com/url?q=${encodeURIComponent(link)}`;

test.each([
  wrap(INNER),
  wrap(wrap(wrap(INNER))),
  'https://www.google.com/amp/s/paypal.com.evil.example/a',
  'https://paypal-com-evil-example.translate.goog/a?_x_tr_sl=auto',
  `https://eur01.safelinks.protection.outlook.com/?url=${encodeURIComponent(INNER)}&data=1`,
  `https://l.facebook.com/l.php?u=${encodeURIComponent(INNER)}`,
  `https://example.org/out?a=https://example.net/&next=${INNER}`,
  `https://www.bing.com/ck/a?u=a1${Buffer.from(INNER).toString('base64url')}`,
  `https://urldefense.com/v3/__${INNER}__;!!x`,
])('%s is judged by where it leads', link => {
  const check = checkLink(link);
  expect([check.verdict, finalLink(check).address?.href]).toEqual(['danger', INNER]);
});

test('a wrapper round a safe link is safe, and one nested past all reason is not', () => {
  expect(checkLink(wrap('https://example.org/'))).toMatchObject({ verdict: 'safe', inner: { verdict: 'safe' } });
  expect(codesOf(Array.from({ length: 9 }).reduce<string>(wrap, 'https://example.org/'))).toEqual(['NESTED_REDIRECTS']);
});

test.each([
  ['harbourcafe.de', 'safe'],
  ['harbourcafe.fr', 'safe'],
  ['harborcafe.de', 'caution'],
  ['harbour-cafe.de', 'caution'],
])('after opening harbourcafe.de, %s is %s', (host, verdict) => {
  expect(checkLink(`https://${host}`, { ...NO_KNOWLEDGE, openedSites: ['harbourcafe.de'] }).verdict).toBe(verdict);
});

test.each([
  ['https://example.org/a?utm_source=x&id=%207&fbclid=y#top', 'https://example.org/a?id=%207#top'],
  ['https://youtu.be/abc?si=x', 'https://youtu.be/abc'],
  ['https://example.org/?si=1&ref=2', null],
])('without tracking, %s is %s', (link, clean) => {
  const address = parseAddress(link);
  expect(address && withoutTracking(address)).toBe(clean);
});

test('hidden characters are shown', () => {
  expect(revealHidden('a\u202eb\u0000\u{e0041}')).toBe('a‹U+202E›b‹U+0000›‹U+E0041›');
});

const PIECES = [
  'https://',
  'http:',
  '/',
  '\\',
  '@',
  '.',
  '%',
  '%2F',
  '?url=',
  '&',
  '#',
  'paypal.com',
  'xn--',
  '[',
  ':',
  'а',
  '\u200b',
  ' ',
  '1',
];
const junk = fc
  .array(fc.oneof(fc.constantFrom(...PIECES), fc.string({ unit: 'binary', maxLength: 3 })))
  .map(pieces => `https://${pieces.join('')}`);

test('any text gets a verdict, never milder than its inner link, and what opens is what was checked', () => {
  fc.assert(
    fc.property(junk, link => {
      const { verdict, inner, address, findings } = checkLink(link);
      expect(VERDICTS.indexOf(verdict)).toBeGreaterThanOrEqual(VERDICTS.indexOf(inner?.verdict ?? 'safe'));
      expect(findings.length === 0).toBe(verdict === 'safe');
      if (address) expect(parseAddress(address.href)?.host).toBe(address.host);
    }),
    { numRuns: 1000 },
  );
});
