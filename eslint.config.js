const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Each layer may import only those below it.
const LAYERS = [
  ['routes'],
  ['app'],
  ['components', 'hooks'],
  ['stores'],
  ['services'],
  ['domain'],
  ['types'],
];
const inSrc = names => names.map(name => `./src/${name}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inSrc(layer),
    from: inSrc(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports run one way: see docs/architecture.md.',
  })),
  { target: './src', from: './tools', message: 'The app never imports tools.' },
  {
    target: './tools',
    from: './src',
    except: ['./domain', './types', './services', './test'],
    message: 'Tools may import only domain, types and services.',
  },
];

const screensUseHooks = {
  target: inSrc(['routes', 'app', 'components']),
  from: './src/services',
  message: 'Screens reach services through hooks.',
};

module.exports = defineConfig([
  { ignores: ['dist', 'pack', '.cache', '.expo', 'android', 'ios'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler answers these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      eqeqeq: 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**', 'tools/**/*.ts'],
    ignores: ['**/*.test.*', 'src/test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*', 'src/test/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...zones, screensUseHooks] },
      ],
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon singly: lucide-react-native/icons/<name>.',
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Use src/config.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['react*', 'expo*'], message: 'Domain rules are pure.' },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', 'tools/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
