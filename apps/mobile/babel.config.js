module.exports = function getBabelConfig(api) {
  // Jest evaluates all modules again for each test file. Lazy imports skip the unused ones.
  const options = api.env('test') ? { lazyImports: () => true } : {};
  return { presets: [['babel-preset-expo', options]] };
};
