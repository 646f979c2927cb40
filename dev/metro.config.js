const path = require("node:path");

const config = require("../metro.shared")(__dirname);

// Metro ignores edits outside the workspace unless their directories are watched.
const SOURCE_DIRECTORIES = ["app", "src", "lib", "release", "content", "modules", "assets"];
config.watchFolders.push(...SOURCE_DIRECTORIES.map((name) => path.join(__dirname, "..", name)));

module.exports = config;
