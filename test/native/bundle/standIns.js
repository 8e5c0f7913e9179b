// What the codec needs of react-native and react-native-worklets. There is one thread here.
module.exports = {
  Platform: { OS: 'ios' },
  registerCustomSerializable() {},
  createWorkletRuntime: () => ({}),
  runOnRuntimeAsync: async (_, worklet) => worklet(),
  scheduleOnRN: (callback, ...values) => callback(...values),
  createSynchronizable: value => ({ getDirty: () => value, setBlocking: next => (value = next) }),
};
