const { defineConfig } = require("@lingui/conf");
const { formatter } = require("@lingui/format-po");

module.exports = defineConfig({
  sourceLocale: "en",
  locales: ["en", "ne", "hi"],
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  catalogs: [
    {
      path: "<rootDir>/src/components/locales/{locale}",
      include: ["<rootDir>/src/components", "<rootDir>/lib", "<rootDir>/release"],
    },
    {
      path: "<rootDir>/src/features/{name}/locales/{locale}",
      include: ["<rootDir>/src/features/{name}"],
    },
  ],
});
