const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Forbids `files` to import from stand-ins, tests and the layers in `directories`. */
function restrictImports(files, directories) {
  const regex = `^\\.\\.?/(.*/)?(${['dev', 'test', 'e2e', ...directories].join('|')})/`;
  const message = 'Imports run one way: screens, then hooks and store, then services, then domain.';
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] } };
}

module.exports = defineConfig(
  globalIgnores(['server', '**/dist', '**/.expo', '**/.wxt', '**/.output', '.cache', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // tsc reports the same errors, in a fraction of the time.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  restrictImports(['index.ts', 'App.tsx', 'src/**'], []),
  restrictImports(['src/components/**', 'src/hooks/**'], ['screens']),
  restrictImports(['src/store/**'], ['screens', 'components', 'hooks']),
  restrictImports(['src/services/**'], ['screens', 'components', 'hooks', 'store']),
  restrictImports(['src/domain/**'], ['screens', 'components', 'hooks', 'store', 'services']),
  {
    files: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  // Playwright's fixtures must destructure their first argument, and their `use` callback is not React's hook.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' } },
);
