const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const tseslint = require('typescript-eslint');

const listFeatureDirectories = (features) =>
  features.flatMap((feature) =>
    ['screens', 'hooks', 'domain'].map((layer) => `./src/${layer}/${feature}`),
  );
const examDirectories = [...listFeatureDirectories(['exam']), './src/content'];
const monitoringDirectories = listFeatureDirectories(['monitor', 'alerts', 'deadlines']);
const userInterfaceDirectories = ['./src/screens', './src/components'];
const reactDirectories = [
  ...userInterfaceDirectories,
  './src/navigation',
  './src/hooks',
  './src/context',
];

const restrictedImportZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
  { target: './src/domain', from: [...reactDirectories, './src/services'] },
  { target: './src/services', from: reactDirectories },
  { target: './src/hooks', from: userInterfaceDirectories },
  { target: './src/components', from: './src/screens' },
  { target: userInterfaceDirectories, from: './src/services' },
  { target: examDirectories, from: monitoringDirectories },
  { target: monitoringDirectories, from: examDirectories },
];

module.exports = defineConfig([
  { ignores: ['out', 'server', 'ios', 'android', '**/.expo', '**/*.generated.ts'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // The compiler makes these checks.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', '{src,dev,modules,scripts,benchmarks}/**/*.{ts,tsx,mts}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: restrictedImportZones }],
      'no-restricted-imports': [
        'error',
        ...['lodash', 'date-fns', 'date-fns/locale', 'date-fns-tz', '@expo/vector-icons'].map(
          (name) => ({
            name,
            allowTypeImports: true,
            message:
              'Import the single module: the package index adds the whole library to the bundle.',
          }),
        ),
      ],
    },
  },
  // This module gives the domain layer the generated API types and holds no code.
  { files: ['src/domain/apiSchemas.ts'], rules: { 'import/no-restricted-paths': 'off' } },
]);
