const CONTEXT_MODULE_PATH = require.resolve("./require-context");

/**
 * A Babel plugin that gives Jest the two calls that Metro compiles: `require.context` and `import()`.
 * @param {typeof import("@babel/core")} babel
 */
module.exports = function createMetroSyntaxPlugin({ template, types }) {
  return {
    visitor: {
      CallExpression(call) {
        const callee = call.get("callee");
        const args = call.node.arguments;
        if (callee.isImport()) {
          call.replaceWith(
            template.expression.ast`Promise.resolve().then(() => require(${args[0]}))`,
          );
        } else if (callee.matchesPattern("require.context")) {
          const modulePath = types.stringLiteral(CONTEXT_MODULE_PATH);
          call.replaceWith(
            template.expression.ast`require(${modulePath})(require, __dirname, ${args})`,
          );
        }
      },
    },
  };
};
