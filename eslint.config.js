import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const missingOnHermes = 'Hermes on iOS lacks this, and neither Jest nor Chromium would notice.';

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'test-results/']),
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/array-type': ['error', { default: 'array' }],
    },
  },
  {
    // TypeScript checks imports, and does it many times faster.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/domain/**', 'packages/contract/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: missingOnHermes,
        })),
        ...['formatToParts', 'toSorted'].map((property) => ({ property, message: missingOnHermes })),
        { object: 'Alert', property: 'alert', message: 'It does nothing on the web. Use the app’s dialog.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: missingOnHermes },
      ],
    },
  },
  {
    // These are not React: the portal is Preact, and Playwright's fixtures call a function named `use`.
    files: ['apps/server/**', 'e2e/**', 'bench/**'],
    rules: { 'react/no-unknown-property': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/plugins/*.js', '*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
