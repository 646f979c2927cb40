module.exports = {
  ...require("../lingui.config"),
  rootDir: require("node:path").dirname(__dirname),
};
