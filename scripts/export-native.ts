import { runTool } from "./tools";

// hermesc has no Linux build for Arm.
const bytecodeArguments =
  process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

runTool("npx", [
  "expo",
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--output-dir",
  "dist/native",
  "--source-maps",
  ...bytecodeArguments,
]);
