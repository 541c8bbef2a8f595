module.exports = {
  // zustand's middleware reads import.meta, which leaves the web build blank unless it is rewritten.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
};
