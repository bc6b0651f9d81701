const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const REACT_PACKAGES = '^(react|react-.*|@react-.*)(/.*)?$';
const EXPO_PACKAGES = '^@?expo([-/].*)?$';
const TINYBASE_PACKAGES = '^tinybase(/.*)?$';

/** Matches an aliased or relative import from any of the top-level `directories`. */
function matchDirectories(...directories) {
  return `^(@/|\\./|(\\.\\./)+)(\\.\\./)*(${directories.join('|')})(/|$)`;
}

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', 'tinybase'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the subpath. Metro bundles everything that a package index exports.',
}));

const RAW_PRIMITIVES = {
  name: 'react-native',
  importNames: ['Text', 'Button', 'Pressable', 'TouchableOpacity', 'Alert'],
  message: 'Use the equivalent from src/ui.',
};

function restrictImports(files, regexes, paths = []) {
  const patterns = [matchDirectories('dev', 'test', 'bench'), ...regexes].map((regex) => ({
    regex,
    message: 'This import crosses a layer boundary. See docs/architecture.md.',
  }));
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns, paths: [...BARREL_IMPORTS, ...paths] }],
    },
  };
}

const HERMES_MESSAGE = 'Node and browsers have this API, but Hermes and React Native may not.';
const MISSING_INTL_APIS = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
  'DurationFormat',
  'supportedValuesOf',
];
const MISSING_HERMES_GLOBALS = [
  'Temporal',
  'Iterator',
  'crypto',
  'Buffer',
  'MessageChannel',
  'Worker',
  'WebAssembly',
  'CompressionStream',
  'DecompressionStream',
  'document',
  'navigator',
  'localStorage',
  'indexedDB',
  // React Native's Blob rejects binary parts.
  'Blob',
].map((name) => ({ name, message: HERMES_MESSAGE }));
/** Matches an iterator helper, such as `map.values().filter()`. */
const ITERATOR_HELPER_CALL = {
  selector:
    'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
  message: HERMES_MESSAGE,
};
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { property: 'throwIfAborted' },
  { property: 'toBase64' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Array', property: 'fromAsync' },
  ...MISSING_INTL_APIS.map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

/** Matches a string outside a text component, which a browser renders and a phone rejects. */
const NON_TEXT_PARENT =
  ':matches(JSXFragment, JSXElement[openingElement.name.name!=/(Text|Heading)$/])';
const BARE_JSX_STRING = {
  selector: `${NON_TEXT_PARENT} > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])`,
  message: 'React Native requires every string to be inside a Text component.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results', 'playwright-report']),
  expoConfig,
  {
    // TypeScript and the test runners report these errors, without parsing every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**', 'dev/**'],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
      'no-restricted-globals': ['error', ...MISSING_HERMES_GLOBALS],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL, BARE_JSX_STRING],
    },
  },
  {
    // The first file installs `localStorage` on phones, and the second runs only in a browser.
    files: ['dev/panel/dev-flags.ts', 'dev/notifications/simulated-notification-service.ts'],
    rules: { 'no-restricted-globals': 'off' },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/features/**'], [matchDirectories('adapters')], [RAW_PRIMITIVES]),
  restrictImports(['src/adapters/**'], [matchDirectories('features', 'store')]),
  restrictImports(['src/store/**'], [matchDirectories('features', 'ui')]),
  restrictImports(
    ['src/formats/**'],
    [REACT_PACKAGES, EXPO_PACKAGES, matchDirectories('features', 'adapters', 'store', 'ui')],
  ),
  restrictImports(['src/services/**'], [matchDirectories('features', 'adapters', 'store')]),
  restrictImports(['src/ui/**'], [matchDirectories('features', 'adapters', 'store')]),
  restrictImports(
    ['src/domain/**'],
    [
      REACT_PACKAGES,
      EXPO_PACKAGES,
      TINYBASE_PACKAGES,
      matchDirectories(
        'app',
        'create-app',
        'features',
        'adapters',
        'store',
        'formats',
        'services',
        'ui',
      ),
    ],
  ),
]);
