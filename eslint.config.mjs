import reactNativeConfig from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const JEST_FILES = ['**/*.test.{ts,tsx}'];
const PLAYWRIGHT_FILES = ['e2e/*.ts'];
const APP_FILES = ['App.tsx', 'index.js', 'src/**/*.{ts,tsx}'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|e2e|benchmarks|scripts)/|^node:',
  message: 'The app ships without development code and runs without Node.',
};
const DEVICE_IMPORTS = {
  group: [
    'expo',
    'expo-*',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-three/fiber/native',
    'react-native-device-info',
    'react-native-fast-tflite',
    'react-native-fs',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-quick-*',
    'react-native-vision-camera',
    '**/platform/native/*',
    './native/*',
  ],
  message: 'Only src/platform/native uses a device library. Go through DeviceServices.',
};
const FEATURE_IMPORTS = {
  regex: '^(\\.\\./)+(features|navigation|store)/',
  message: 'This layer is used by the features and knows none of them.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: JEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default [
  { ignores: ['android', 'ios', 'server', '.expo', 'test-results', 'src/api/schema.ts'] },
  ...reactNativeConfig,
  {
    rules: {
      // `void` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      // Pixel, colour and binary format code needs these operators.
      'no-bitwise': 'off',
      'max-lines': ['error', 300],
    },
  },
  {
    files: TYPESCRIPT_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', destructuredArrayIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: JEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: [...JEST_FILES, ...PLAYWRIGHT_FILES],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(APP_FILES, [DEVELOPMENT_IMPORTS, DEVICE_IMPORTS]),
  restrictImports(
    ['src/{api,components,database,locales,platform,theme}/**/*.{ts,tsx}'],
    [DEVELOPMENT_IMPORTS, DEVICE_IMPORTS, FEATURE_IMPORTS],
  ),
  restrictImports(
    ['index.js', 'src/platform/native/**/*.{ts,tsx}'],
    [DEVELOPMENT_IMPORTS, FEATURE_IMPORTS],
  ),
  {
    files: APP_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'The app has no browser branch. The preview passes stand-ins to <App>.',
        },
      ],
    },
  },
];
