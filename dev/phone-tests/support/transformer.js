const { createTransformer: createBabelTransformer } = require("babel-jest");
const { transformSync } = require("esbuild");

/** Flow, and the calls and directives that only a Babel plugin compiles. */
const BABEL_ONLY_PATTERN =
  /@flow|@lingui\/\w+\/macro|"widget"|use(Animated|Derived)\w+\)?[(<]|require\.context|jest\.mock/;

/**
 * Returns a Jest transformer that uses Babel only where a file needs it, since esbuild is faster.
 * @param {import("@babel/core").TransformOptions} babelOptions
 */
exports.createTransformer = function createTransformer(babelOptions) {
  const babel = createBabelTransformer(babelOptions);
  return {
    getCacheKey: babel.getCacheKey,
    process(source, filePath, options) {
      if (BABEL_ONLY_PATTERN.test(source)) return babel.process(source, filePath, options);
      return transformSync(source, {
        sourcefile: filePath,
        sourcemap: !filePath.includes("node_modules"),
        loader: /\.(tsx?)$/.exec(filePath)?.[1] ?? "jsx",
        format: "cjs",
        jsx: "automatic",
        supported: { "dynamic-import": false },
        define: { "process.env.EXPO_OS": JSON.stringify(babelOptions.caller.platform) },
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      });
    },
  };
};
