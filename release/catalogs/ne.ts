export const catalogModules = require.context("../../src", true, /\/locales\/ne\.po$/);
