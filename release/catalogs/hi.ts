export const catalogModules = require.context("../../src", true, /\/locales\/hi\.po$/);
