module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Jest then transforms and evaluates only the modules that a test uses. The imports of test
      // code stay eager, because they register hooks.
      exclude: ['./test', './src/**/__tests__'],
      env: { test: { presets: [['babel-preset-expo', { lazyImports: () => true }]] } },
    },
  ],
};
