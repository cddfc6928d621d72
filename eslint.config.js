import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default tseslint.config(
  { ignores: ['**/dist', '**/.expo', '**/.cache', 'test-results', 'apps/mobile/{android,ios}'] },
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {
    files: ['packages/domain/src/**'],
    ignores: tests,
    rules: forbidImports({ regex: '^(node:|react|@seller-console/)', message: 'The domain does no I/O.' }),
  },
  {
    files: ['apps/server/src/platform/**'],
    ignores: tests,
    rules: forbidImports({ regex: '/modules/', message: 'The platform knows nothing of the areas.' }),
  },
  {
    files: ['apps/server/src/modules/*/*.ts'],
    ignores: tests,
    rules: forbidImports({ regex: '^\\.\\./[a-z-]+/', message: 'Use another area through its index.ts.' }),
  },
  {
    files: ['apps/mobile/src/features/**'],
    ignores: tests,
    rules: forbidImports({
      regex: '^(@/features|\\.\\.)/[a-z-]+/',
      message: 'Use another area through its index.ts.',
    }),
  },
  {
    files: ['apps/mobile/src/{components,constants,hooks,lib,services}/**'],
    ignores: tests,
    rules: forbidImports({ regex: '^@/features', message: 'Shared parts know nothing of the areas.' }),
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/**'],
    languageOptions: { globals: globals.jest },
    // Metro finds assets, and Jest its mocks, through require().
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: tests, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
);
