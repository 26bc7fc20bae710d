module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'playwright-report/', 'target/'],
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['jest.setup.js', 'test/**'], env: { jest: true } },
    {
      files: ['src/**'],
      rules: {
        // Typed text must never reach the device log.
        'no-console': 'error',
        'no-restricted-imports': [
          'error',
          { patterns: ['**/dev/**', '**/test/**', '**/assets/generated/**'] },
        ],
      },
    },
  ],
};
