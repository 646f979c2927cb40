// Load this module only by import(). A static import puts these libraries in the web's first load.
export { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
export { scryptAsync } from "@noble/hashes/scrypt.js";
export { sha256 } from "@noble/hashes/sha2.js";
