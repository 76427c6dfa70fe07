module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist/', 'android/', 'ios/', 'test-results/'],
  env: {es2022: true},
  parserOptions: {ecmaVersion: 2022},
  rules: {
    curly: 'error',
    'no-void': ['error', {allowAsStatement: true}],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/consistent-type-imports': ['error', {disallowTypeAnnotations: false}],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/shared/theme/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
            message: 'Colours come from the theme.',
          },
        ],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: ['lucide-react-native', 'date-fns'].map(name => ({
              name,
              allowTypeImports: true,
              message:
                'Import each part by its own path; the root adds them all to a phone bundle.',
            })),
            patterns: [
              {
                group: ['react-hook-form'],
                importNames: ['useForm'],
                message: 'Build a form with useAppForm.',
              },
              {
                group: ['react-i18next'],
                importNames: ['useTranslation'],
                message: 'Use shared/ui/useTranslation, which is much cheaper to mount.',
              },
              {
                group: ['**/contract/endpoints/*'],
                allowTypeImports: true,
                message: 'Import only types; the table itself adds every schema to the download.',
              },
            ],
          },
        ],
      },
    },
    {
      // Vitest's and Playwright's expect take a message as a second argument.
      files: ['test/**'],
      rules: {'jest/valid-expect': ['error', {maxArgs: 2}]},
    },
  ],
};
