module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    env: {
      production: {
        plugins: ['react-native-paper/babel'],
        // An assignment of `__esModule` takes less bytecode than `Object.defineProperty`.
        assumptions: { enumerableModuleMeta: true },
      },
    },
  };
};
