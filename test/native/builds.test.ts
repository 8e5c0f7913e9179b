import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { bundle, OUT, run } from './host';

const HERMESC = 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc';

test.each(['ios', 'android'])('the %s release bundle compiles to less than 8 MB of Hermes bytecode', platform => {
  const source = `${OUT}/${platform}.js`;
  bundle('index.js', platform, source);
  // The flags of React Native's own release build.
  run(HERMESC, ['-O', '-output-source-map', '-w', '-emit-binary', '-out', `${source}.hbc`, source]);
  expect(statSync(`${source}.hbc`).size).toBeLessThan(8_000_000);
  const missingInHermes = readFileSync(source, 'utf8').match(
    /\.to(?:Sorted|Spliced)\(|new Intl\.RelativeTimeFormat|WebAssembly\.instantiate/g,
  );
  // The one use is i18next's formatter for `{{value, relativetime}}`, which none of our texts asks for.
  expect(missingInHermes).toEqual(['new Intl.RelativeTimeFormat']);
});

test("Nitro's generated code is current", () => {
  const contents = (folder: string) =>
    (readdirSync(folder, { recursive: true }) as string[])
      .sort()
      .filter(name => statSync(`${folder}/${name}`).isFile())
      .map(name => [name, readFileSync(`${folder}/${name}`, 'utf8')]);
  rmSync('.cache/nitrogen', { recursive: true, force: true });
  run('sh', ['-c', 'cd modules/zxing && npx nitrogen --out ../../.cache/nitrogen']);
  expect(contents('.cache/nitrogen')).toEqual(contents('modules/zxing/nitrogen/generated'));
});

test('the committed WebAssembly matches the kernels', () => {
  expect(() => run('npx', ['tsx', 'scripts/build-kernels.mts', '--check'])).not.toThrow();
});

test('the bridge is autolinked on both phones', () => {
  const { platforms } = JSON.parse(run('npx', ['react-native', 'config'])).dependencies['offline-qr-zxing'];
  expect(platforms.android.packageInstance).toBe('new ZxingPackage()');
  expect(platforms.ios.podspecPath).toMatch(/NitroZxing\.podspec$/);
});
