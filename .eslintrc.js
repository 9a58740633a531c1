const shared = ['core', 'theme', 'i18n', 'components', 'navigation', 'data'];

// Each folder of src, and the folders that it may import.
const layers = {
  core: [],
  services: ['core'],
  data: ['core', 'services'],
  theme: [],
  i18n: ['core'],
  components: ['theme', 'i18n'],
  navigation: ['core'],
  features: [...shared, 'services'],
  scenes: [...shared, 'features'],
};

// Each part of the core may import only those before it.
const coreOrder = [
  'memo.ts',
  'progress.ts',
  'time',
  'paging',
  'input',
  'fields.ts',
  'entitlement',
  'drills',
  'rivals',
  'matches',
  'stats',
  'search',
  'records',
  'csv',
  'preferences',
  'entry',
  'scoreboard',
  'draft',
  'schedule',
  'career',
  'import',
  'backup',
];

const zones = [
  ...Object.entries(layers).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map(folder => `./${folder}`),
  })),
  ...coreOrder.map((part, place) => ({
    target: `./src/core/${part}`,
    from: './src/core',
    except: coreOrder.slice(0, place + 1).map(earlier => `./${earlier}`),
  })),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist', 'coverage', 'test-results', '!.*.js'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {
      node: {
        extensions: ['.ts', '.tsx', '.js'],
        moduleDirectory: ['node_modules', 'src'],
      },
    },
  },
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': ['error', {zones}],
      },
    },
    {
      files: ['src/core/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react*', '@react*', '*redux*', '@redux*/*', 'uuid']},
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['src/theme/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Colours live in the theme.',
          },
        ],
      },
    },
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['*.mjs'],
      parserOptions: {sourceType: 'module', ecmaVersion: 2022},
    },
    {
      files: ['tests/**', 'phone/**'],
      env: {jest: true, node: true, es2021: true},
    },
    {
      files: ['e2e/**', 'scripts/**', 'bench/**'],
      env: {browser: true, node: true, es2021: true},
    },
  ],
};
