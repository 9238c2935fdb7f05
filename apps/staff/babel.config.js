module.exports = (api) => ({
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  // Jest cannot run `import()`.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
