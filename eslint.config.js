const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEXT_PROP =
  '/^(aria-label|error|hint|label|message|placeholder|subtitle|title|\\w+(Label|Title))$/';
const WORD = '[value=/[a-z]{2}/]';
const LITERAL_TEXT_SELECTORS = [
  `JSXText${WORD}`,
  `JSXElement > JSXExpressionContainer > Literal${WORD}`,
  `JSXAttribute[name.name=${TEXT_PROP}] > Literal${WORD}`,
  `JSXAttribute[name.name=${TEXT_PROP}] > JSXExpressionContainer > ConditionalExpression > Literal${WORD}`,
  `Property[key.name=/^(label|message|title)$/] > Literal${WORD}`,
];

/** Imports run one way, from the first of these directories to the last. */
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/services', 'src/stores'],
  ['src/i18n'],
  ['src/utils'],
];
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

/** These would double the bundle's module count. */
const BARREL_MODULES = ['lucide-react-native', 'date-fns', 'date-fns/locale'];
const WRAPPED_HOOKS = [
  { name: 'react-hook-form', importNames: ['useForm'], message: 'Use useAppForm.' },
  {
    name: '@tanstack/react-query',
    importNames: ['useMutation', 'useInfiniteQuery'],
    message: 'Use useAction or usePagedQuery.',
  },
];

module.exports = defineConfig([
  { ignores: ['dist', 'server', 'dev/server', '**/.expo', 'src/services/api/types.d.ts'] },
  expoConfig,
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'import/no-named-as-default': 'off',
      'id-denylist': ['error', 'each', 'moment'],
    },
  },
  {
    files: ['index.js', 'app/**', 'src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...LITERAL_TEXT_SELECTORS.map((selector) => ({
          selector,
          message: 'User text must come from t().',
        })),
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['app', 'src', 'index.js'], from: ['dev', 'tests'] }, ...layerZones] },
      ],
      'no-restricted-imports': ['error', ...BARREL_MODULES, ...WRAPPED_HOOKS],
    },
  },
  {
    files: ['src/hooks/common/**'],
    rules: { 'no-restricted-imports': ['error', ...BARREL_MODULES] },
  },
  {
    files: ['*.js', 'dev/**', 'e2e/**', 'tests/**', 'benchmarks/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['tests/**', 'benchmarks/{chart,render,screens}/**'],
    languageOptions: { globals: globals.jest },
  },
]);
