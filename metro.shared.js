const { getDefaultConfig } = require("expo/metro-config");

/** @param {string} projectRoot The directory of the entry's package.json. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Metro inlines ".json" into the bundle, so generated content has extensions of its own.
  config.resolver.assetExts.push("wasm", "bible", "idx", "data");
  config.resolver.sourceExts.push("po");
  config.transformer.babelTransformerPath = require.resolve("@lingui/metro-transformer/expo");
  // The default leaves one core idle, which is half of a two-core machine.
  config.maxWorkers = Math.max(config.maxWorkers, 2);
  return config;
};
