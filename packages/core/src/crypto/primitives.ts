// Load this module only by import(). A static import puts these libraries in the web's first load.
export { chacha20poly1305, xchacha20poly1305 } from "@noble/ciphers/chacha.js";
export { ristretto255, ristretto255_hasher } from "@noble/curves/ed25519.js";
export { hkdf } from "@noble/hashes/hkdf.js";
export { scryptAsync } from "@noble/hashes/scrypt.js";
export { sha256 } from "@noble/hashes/sha2.js";
