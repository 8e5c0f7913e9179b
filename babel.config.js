module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Metro handles `import()` itself. Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
