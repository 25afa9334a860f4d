// Jest then transforms and evaluates only the modules that a test uses. The imports of test code stay
// eager, because they register hooks.
const LAZY_IMPORTS_OVERRIDE = {
  exclude: ['./test', './src/**/__tests__'],
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Metro loads this file with no filename, for which Babel rejects any `exclude`.
  overrides: api.env('test') ? [LAZY_IMPORTS_OVERRIDE] : [],
});
