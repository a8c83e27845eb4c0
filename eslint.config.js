const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

/** The top-level directories that each directory may import from, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['assets', 'api', 'lib', 'domain', 'components', 'styles', 'locales'],
  api: ['lib', 'domain'],
  lib: ['domain', 'locales'],
  components: ['styles', 'domain', 'locales'],
  styles: [],
  platform: ['lib', 'domain', 'components', 'styles'],
  domain: ['locales'],
  locales: ['domain'],
  functions: ['domain', 'locales'],
  scripts: ['functions', 'domain', 'locales'],
};
const FORBIDDEN_PACKAGES = {
  app: ['firebase/*'],
  api: ['react-native', 'expo*'],
  components: ['firebase/*'],
  domain: ['react', 'react-native', 'firebase*', 'firebase/*'],
};

const importDirectionRules = Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
  files: [`${directory}/**/*.{ts,tsx}`],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          { name: 'date-fns', message: 'Import one function, such as date-fns/addDays.' },
          { name: '@expo/vector-icons', message: 'Use components/Icon.' },
        ],
        patterns: [
          {
            regex: `^@/(?!(${[directory, ...allowed].join('|')})(/|$))`,
            message: `${directory}/ may import only from: ${allowed.join(', ')}.`,
          },
          { regex: '^\\.\\./', message: 'Use an @/ import outside the current directory.' },
          ...(FORBIDDEN_PACKAGES[directory] ?? []).map((name) => ({ group: [name] })),
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  {
    ignores: [
      'build/',
      'screenshots/',
      '**/lib/index.js',
      'functions/lib/',
      '**/.expo/',
      'android/',
      'ios/',
    ],
  },
  expoConfig,
  {
    // The compiler checks imports; these rules repeat that check and parse all of node_modules.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^\\./app/(browser|phone)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{app,components,platform}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in styles/.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  importDirectionRules,
]);
