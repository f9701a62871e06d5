const forbidImports = (...groups) => ({
  'no-restricted-imports': ['error', { patterns: groups }],
});

const tooling = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Nothing that ships imports dev, test or bench.',
};
const server = {
  group: ['@saturhaul/server', '**/server/src/**'],
  message: 'Only dev, test and bench import the server.',
};
const react = {
  group: ['react', 'react-native', 'react-native-*', '../**/src/**'],
  message: 'The domain and the server know nothing of the app.',
};
const node = { group: ['node:*', 'pg', 'kysely'], message: 'The domain is pure.' };
const nativeModules = {
  group: [
    '@bam.tech/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@sayem314/*',
    'react-native-app-auth',
    'react-native-background-geolocation',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-geolocation-service',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-maps',
    'react-native-permissions',
    'react-native-print',
    '**/device/native/**',
  ],
  message: 'Reach the phone through useDevice().',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'data/', 'test-results/', 'vendor/', 'ios/Pods/'],
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['src/**', 'domain/**', 'server/**', 'dev/**'],
      excludedFiles: ['*.js'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['src/**', 'index.js'],
      rules: { ...forbidImports(tooling, server), 'no-restricted-globals': ['error', '__DEV__'] },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/device/native/**'],
      rules: {
        ...forbidImports(tooling, server, nativeModules),
        'no-console': 'error',
        'react-native/no-color-literals': 'error',
      },
    },
    { files: ['server/**'], rules: forbidImports(tooling, react) },
    { files: ['domain/**'], rules: forbidImports(tooling, server, react, node) },
    { files: ['server/**', 'dev/**', 'test/**', 'bench/**', '.ci/**'], env: { node: true } },
  ],
};
