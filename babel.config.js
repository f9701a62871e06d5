module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The Intl polyfills use static blocks, which the preset refuses.
    '@babel/plugin-transform-class-static-block',
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
