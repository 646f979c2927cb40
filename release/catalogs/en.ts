export const catalogModules = require.context("../../src", true, /\/locales\/en\.po$/);
