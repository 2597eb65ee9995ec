const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    '**/expo-env.d.ts',
    'android',
    'ios',
    'server/target',
    'src/lib/api/generated',
  ]),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // A separate npm project, whose packages the root does not install.
    files: ['server/data/generator/*.ts'],
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['*.{ts,tsx}', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'server/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import a subpath: the index adds 200 KB to the bundle.', allowTypeImports: true },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.tsx', './src'], from: ['./dev', './tests'] },
            { target: './src/components', from: './src/app' },
            { target: './src/lib', from: ['./src/app', './src/components'] },
            { target: './src/constants', from: ['./src/app', './src/components'] },
            { target: './src/constants', from: './src/lib', except: ['./api/generated'] },
          ],
        },
      ],
    },
  },
]);
