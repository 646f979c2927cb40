const { name, slug, version, scheme, userInterfaceStyle, web } = require("../app.json").expo;

// The dev entry is only ever bundled, so it needs none of the native configuration.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { ...web, favicon: `../${web.favicon}` },
};
