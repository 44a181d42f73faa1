const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only from its own directories and from the layers below it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services', 'stores'],
  ['domain', 'utils', 'locales', 'constants', 'types'],
];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

function listImportZones() {
  const toPaths = (directories) => directories.map((directory) => `./${directory}`);
  const upwardZones = LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports point down: app, components, hooks, contexts, services and stores, domain.',
  }));
  const toolingZone = {
    target: [...toPaths(LAYERS.flat()), './index.ts'],
    from: ['./dev', './e2e', './scripts'],
    message: 'Only tests may import development code.',
  };
  return [...upwardZones, toolingZone];
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'server/',
    'playwright-report/',
    'types/api.generated.ts',
  ]),
  expoConfig,
  {
    rules: {
      // tsc reports the same faults, and these rules parse every imported package.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|wasm)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'max-lines': ['error', 300],
    },
  },
  { files: ['locales/**'], rules: { 'max-lines': 'off' } },
  { ignores: TEST_FILES, rules: { 'import/no-restricted-paths': ['error', { zones: listImportZones() }] } },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|axios|zustand)', message: 'The domain has no React and no I/O.' },
          ],
        },
      ],
    },
  },
  // Playwright's fixtures take an empty pattern and a callback named `use`.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' } },
]);
