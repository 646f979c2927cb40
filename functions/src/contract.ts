// A relative path makes esbuild inline the contract; a deployed function has no workspace packages.
export * from "../../packages/core/src/assistant/models/cloud-contract";
