// What the codec and the store need of react-native, its worklets and op-sqlite. There is one thread here.
module.exports = {
  Platform: { OS: 'ios' },
  Storage: function () {
    this.getItemSync = () => undefined;
  },
  registerCustomSerializable() {},
  createWorkletRuntime: () => ({}),
  runOnRuntimeAsync: async (_, worklet) => worklet(),
  scheduleOnRN: (callback, ...values) => callback(...values),
  createSynchronizable: value => ({ getDirty: () => value, setBlocking: next => (value = next) }),
};
