const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const { readdirSync } = require('node:fs');
const { builtinModules } = require('node:module');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/*.test.{ts,tsx}'];

// What each directory of src/ may import, besides itself.
const allowedImports = {
  navigation: ['screens', 'components', 'redux', 'services', 'utils'],
  screens: ['components', 'redux', 'services', 'utils', 'navigation/routes.ts'],
  components: ['utils'],
  redux: ['services', 'utils'],
  services: ['utils'],
  utils: [],
};

const layerZones = Object.entries(allowedImports).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowed].map((directory) => `./${directory}`),
  message: `src/${layer} may import only ${[layer, ...allowed].join(', ')}.`,
}));

const screenZones = readdirSync(`${__dirname}/src/screens`).map((screen) => ({
  target: `./src/screens/${screen}`,
  from: './src/screens',
  except: [`./${screen}`],
  message: 'A screen never imports another screen.',
}));

const shippedCodeZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './bench'],
  message: 'Shipped code never imports dev/, test/ or bench/.',
};

const nativeDirectoryPattern = {
  group: ['**/native/*'],
  message: 'Only entry points import a native/ directory.',
};

// The globals that Hermes and React Native provide, besides those of ECMAScript.
const phoneGlobals = [
  'AbortController',
  'clearTimeout',
  'setTimeout',
  'TextDecoder',
  'TextEncoder',
  'WebSocket',
];
const missingGlobals = Object.keys({ ...globals.browser, ...globals.node }).filter(
  (name) => !phoneGlobals.includes(name) && !(name in globals.es2021),
);

// TypeScript declares these, but Hermes and React Native's AbortSignal lack them.
const missingProperties = ['toSorted', 'throwIfAborted'].map((property) => ({
  property,
  message: 'It is undefined on a phone.',
}));

const partialIntl = {
  name: 'Intl',
  message: 'Hermes implements only part of it, differently on Android and iOS. Use utils/format.',
};

function restrictImports(...patterns) {
  const nodeModulePattern = {
    regex: `^(node:.*|${builtinModules.join('|')})$`,
    message: 'A phone has no Node modules.',
  };
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [nativeDirectoryPattern, nodeModulePattern, ...patterns] },
    ],
  };
}

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'server', '**/dist', '**/.expo', 'src/services/generated']),
  expoConfig,
  {
    // TypeScript checks these already, and they take most of the lint time.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/naming-convention': [
        'error',
        { selector: 'variable', format: ['camelCase', 'PascalCase'], leadingUnderscore: 'allow' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: testFiles,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...screenZones, shippedCodeZone] },
      ],
      'no-restricted-globals': ['error', ...missingGlobals, partialIntl, '__DEV__'],
      'no-restricted-properties': ['error', ...missingProperties],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Shipped code never knows the preview. An entry point passes in stand-ins.',
        },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['src/**'], ignores: testFiles, rules: restrictImports() },
  {
    files: ['src/redux/**'],
    ignores: testFiles,
    rules: restrictImports({
      group: ['**/services/**'],
      allowTypeImports: true,
      message: 'Thunks get the services as their extra argument.',
    }),
  },
  {
    files: ['src/utils/**'],
    ignores: testFiles,
    rules: restrictImports({
      regex: '^(?!\\.).*(react|expo)',
      message: 'src/utils holds no React and no React Native.',
    }),
  },
]);
