/** The URLs of about 800 files, which a browser downloads only when it first reads one. */
export const assetModules = require.context("../../assets/generated", true, /\.(bible|idx|data)$/);
