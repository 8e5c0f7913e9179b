// The app's own Metro and Babel set-up, with the libraries that need a phone replaced.
const config = require('../../../metro.config');

const STAND_INS = new Set(['react-native', 'react-native-worklets', '@op-engineering/op-sqlite']);

module.exports = {
  ...config,
  serializer: {
    ...config.serializer,
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [require.resolve('./hermesGlobals.js')],
  },
  resolver: {
    ...config.resolver,
    resolveRequest: (context, name, platform) =>
      STAND_INS.has(name)
        ? { type: 'sourceFile', filePath: require.resolve('./standIns.js') }
        : context.resolveRequest(context, name, platform),
  },
};
