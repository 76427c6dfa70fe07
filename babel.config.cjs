module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', {moduleName: '@env', path: '.env', allowlist: ['API_URL']}],
    // zod uses `export * as`, which the React Native preset leaves as it is.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
