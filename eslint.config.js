import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { builtinModules } from 'node:module';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Imports run one way: each workspace may use only those listed for it. */
const WORKSPACES = {
  'packages/core': { uses: [], runsOnPhone: true },
  'packages/navigation': { uses: ['core'], runsOnPhone: true },
  'packages/router': { uses: ['core'], runsOnPhone: true },
  'packages/basemap': { uses: ['core'] },
  'packages/map-import': { uses: ['core', 'router', 'basemap'] },
  'apps/server': { uses: ['core', 'navigation', 'router', 'basemap', 'map-import'] },
  'apps/mobile': { uses: ['core', 'navigation', 'router'], runsOnPhone: true },
};

const importDirections = Object.entries(WORKSPACES).map(([folder, { uses, runsOnPhone }]) => ({
  files: [`${folder}/src/**/*.{ts,tsx}`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^@scenic/(?!(${uses.join('|')})(/|$))`,
            message: `${folder} may use: ${uses.join(', ') || 'none'}.`,
          },
          { regex: '^(\\.\\./)+(apps/|packages/|[a-z-]+/src/)', message: 'Import another workspace by its name.' },
          { regex: '/testing(/|$)', message: 'Test helpers stay out of the product.' },
          ...(runsOnPhone
            ? [{ regex: `^(node:|(${builtinModules.join('|')})$)`, message: 'This code also runs on the phone.' }]
            : []),
        ],
      },
    ],
  },
}));

const lacking = (what) => ({ ...what, message: 'Phones lack this. See docs/phone.md.' });
const membersOf = (object, properties) => properties.map((property) => lacking({ object, property }));

/** Node and browsers have all of these, so neither the types nor a test would notice. */
const withinHermes = {
  files: Object.keys(WORKSPACES)
    .filter((folder) => WORKSPACES[folder].runsOnPhone)
    .map((folder) => `${folder}/src/**/*.{ts,tsx}`),
  ignores: [...TESTS, '**/*.web.{ts,tsx}', '**/web/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...[
        'Atomics',
        'Buffer',
        'crypto',
        'document',
        'Iterator',
        'localStorage',
        'location',
        'SharedArrayBuffer',
        'WebAssembly',
      ].map((name) => lacking({ name })),
    ],
    'no-restricted-properties': [
      'error',
      ...['toSorted', 'throwIfAborted', 'formatRange', 'isSubsetOf', 'symmetricDifference'].map((property) =>
        lacking({ property }),
      ),
      ...membersOf('Intl', [
        'DisplayNames',
        'DurationFormat',
        'ListFormat',
        'Locale',
        'RelativeTimeFormat',
        'Segmenter',
        'supportedValuesOf',
      ]),
      ...membersOf('AbortSignal', ['abort']),
      ...membersOf('Array', ['fromAsync']),
      ...membersOf('Map', ['groupBy']),
      ...membersOf('Object', ['groupBy']),
    ],
    'no-restricted-syntax': [
      'error',
      lacking({
        // Iterator helpers, as in `map.values().filter(…)`.
        selector:
          'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
      }),
    ],
  },
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', '.cache/', 'apps/mobile/{public,android,ios}/']),
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    // tsc already checks these, and knows about platform siblings.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
  },
  { ignores: ['apps/mobile/**'], extends: [tseslint.configs.recommended], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  importDirections,
  withinHermes,
  {
    files: ['apps/mobile/src/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['label', 'title', 'text', 'hint', 'placeholder', 'accessibilityLabel', 'aria-label'],
          },
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
    },
  },
);
