import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const FEATURES = ['scan', 'result', 'create', 'history', 'settings'];
const ABOVE_PLATFORM = ['app', 'cli', 'features', 'state', 'ui', 'locales'];
const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'WebTransport', 'RTCPeerConnection'];

const bannedPackages = [
  { name: 'whatwg-url', message: 'Its main entry throws in Metro. Use domain/link.' },
  { name: 'lucide-react-native', allowTypeImports: true, message: 'The barrel adds 3.3 MB. Import icons one by one.' },
  { name: 'rxdb/plugins/dev-mode', message: 'It loads a tracking iframe.' },
];

/** Imports run one way: the files of `folder` may not reach into any of the `forbidden` folders. */
function layer(folder, forbidden, climb = '(\\.\\./)+') {
  const patterns = [{ regex: `^${climb}(${forbidden.join('|')})(/|$)`, message: `${folder} may not import this.` }];
  return {
    files: [`src/${folder}/**`],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: bannedPackages, patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['dist', '.cache', 'android', 'ios', '**/nitrogen', '**/generated']),
  js.configs.recommended,
  tseslint.configs.strict,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{js,cjs}', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['src/**/*.{ts,tsx}'], ignores: TESTS, extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { project: './tsconfig/{core,phone,web,node}.json' } },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['src/**', 'web/**', 'modules/*/src/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globals: [
            ...NETWORK_APIS.map(name => ({ name, message: 'The app never uses the network.' })),
            ...['URL', 'URLSearchParams'].map(name => ({ name, message: "React Native's is wrong. Use domain/link." })),
          ],
        },
      ],
      'no-restricted-properties': ['error', { property: 'sendBeacon', message: 'The app never uses the network.' }],
    },
  },
  {
    files: ['src/**/*.{native,web,ios,android}.{ts,tsx}'],
    ignores: ['src/platform/**'],
    rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message: 'Only platform/ is per platform.' }] },
  },
  layer('domain', [...ABOVE_PLATFORM, 'platform', 'reader']),
  layer('reader', [...ABOVE_PLATFORM, 'platform']),
  layer('platform', ABOVE_PLATFORM),
  layer('state', ['app', 'cli', 'features', 'ui']),
  layer('ui', ['app', 'cli', 'features', 'state']),
  layer('locales', ['app', 'cli', 'features', 'state', 'ui']),
  layer('cli', ['app', 'features', 'state', 'ui']),
  layer('app', ['cli']),
  ...FEATURES.map(feature =>
    layer(`features/${feature}`, ['app', 'cli', 'features', ...FEATURES.filter(other => other !== feature)]),
  ),
);
