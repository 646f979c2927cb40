const { readdirSync } = require("node:fs");
const path = require("node:path");

/**
 * Metro's `require.context(directory, recursive, pattern)` for a module in `callerDirectory`.
 * @param {NodeJS.Require} callerRequire
 * @param {string} callerDirectory
 * @param {string} directory
 * @param {boolean} recursive
 * @param {RegExp} pattern
 */
module.exports = function createContext(
  callerRequire,
  callerDirectory,
  directory,
  recursive,
  pattern,
) {
  const root = path.resolve(callerDirectory, directory);
  const keys = readdirSync(root, { recursive })
    .map((name) => `./${name.replaceAll(path.sep, "/")}`)
    .filter((key) => pattern.test(key));
  return Object.assign((key) => callerRequire(path.join(root, key)), { keys: () => keys });
};
