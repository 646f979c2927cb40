const { defineConfig } = require("@lingui/conf");
const { formatter } = require("@lingui/format-po");

/** Groups of shared views that have a catalog of their own. */
const SHARED_VIEW_DIRECTORIES = ["bible", "diagrams"].map(
  (name) => `<rootDir>/src/components/${name}`,
);

module.exports = defineConfig({
  sourceLocale: "en",
  locales: ["en", "ne", "hi"],
  format: formatter({ origins: false, printPlaceholdersInComments: false }),
  catalogs: [
    {
      path: "<rootDir>/src/components/locales/{locale}",
      include: ["<rootDir>/src/components", "<rootDir>/lib", "<rootDir>/release"],
      exclude: SHARED_VIEW_DIRECTORIES.map((directory) => `${directory}/**`),
    },
    ...SHARED_VIEW_DIRECTORIES.map((directory) => ({
      path: `${directory}/locales/{locale}`,
      include: [directory],
    })),
    {
      path: "<rootDir>/src/features/{name}/locales/{locale}",
      include: ["<rootDir>/src/features/{name}"],
    },
  ],
});
