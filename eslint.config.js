const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];
const PHONE_DIRECTORIES = [
  'app',
  'components',
  'hooks',
  'api',
  'services',
  'state',
  'locales',
  'constants',
];
const PHONE_FILES = ['index.tsx', ...PHONE_DIRECTORIES.map((directory) => `${directory}/**`)];

/** The directories that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'constants', 'locales', 'domain'],
  components: ['hooks', 'services', 'state', 'constants', 'locales', 'domain'],
  'components/ui': ['components', 'hooks', 'constants', 'locales', 'domain'],
  hooks: ['api', 'services', 'state', 'constants', 'locales', 'domain'],
  api: ['services', 'constants', 'domain'],
  services: ['constants', 'locales', 'domain'],
  state: ['constants', 'domain'],
  locales: ['domain'],
  constants: ['domain'],
  domain: [],
  functions: ['domain'],
  dev: [...PHONE_DIRECTORIES, 'domain', 'functions'],
};
const DIRECTORIES = [
  ...PHONE_DIRECTORIES,
  'domain',
  'functions',
  'dev',
  'tests',
  'benchmarks',
  'scripts',
];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
    target,
    from: DIRECTORIES.filter((directory) => directory !== target && !allowed.includes(directory)),
    message: `${target}/ may import: ${allowed.join(', ') || 'nothing else'}.`,
  })),
  { target: 'components/ui', from: 'components/screens' },
  { target: 'index.tsx', from: ['functions', 'dev', 'tests', 'benchmarks', 'scripts'] },
];

const BARREL_IMPORTS = [
  'lucide-react-native',
  'date-fns',
  'date-fns/locale',
  '@expo-google-fonts/geist',
  '@expo-google-fonts/fraunces',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: Metro bundles the whole barrel.',
}));

const FIRESTORE_IMPORTS = [
  {
    name: 'firebase/firestore',
    importNames: ['setDoc', 'updateDoc', 'addDoc', 'deleteDoc', 'writeBatch'],
    message: 'This write hangs offline and commits later. Write in a transaction.',
  },
  {
    name: 'firebase/firestore',
    importNames: ['getDoc', 'getDocs'],
    message: 'This read answers from the cache when offline. Use the FromServer variant.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_RESTRICTIONS = [
  "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat|getCanonicalLocales)$/]",
  "MemberExpression[property.name='formatToParts'][object.callee.property.name='NumberFormat']",
  'MemberExpression[property.name=/^formatRange(ToParts)?$/]',
  "Property[key.name='notation'][value.value='compact']",
  'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync)$/]',
  'CallExpression[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!=Object][callee.property.name!=next]',
].map((selector) => ({ selector, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  globalIgnores(['.cache/', '**/.expo/', 'dist/', 'functions/lib/', 'android/', 'ios/']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript checks these, and the rules parse every imported package to do so.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', __filename: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: [...BARREL_IMPORTS, ...FIRESTORE_IMPORTS] }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Supply it from dev/.' }],
      'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            {
              regex: '^@?(react|expo|firebase|node:)',
              message: 'domain/ is pure: it runs on the phone and in the functions.',
            },
          ],
        },
      ],
      'no-restricted-syntax': ['error', ...HERMES_RESTRICTIONS],
    },
  },
]);
