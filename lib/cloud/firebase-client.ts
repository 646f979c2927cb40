/**
 * The app reaches the Firebase SDK only through `import()` of this module. With a second such
 * entry point, the bundler would move the code that both share into the first load.
 */
export { callAssistantProxy } from "../assistant/call-assistant-proxy";
export { claimRemoteRoom, createRemoteDialer } from "./remote-room";
export { signInToFirestore } from "./sign-in";
