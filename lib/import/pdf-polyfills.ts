// PDF.js uses iterator helpers, which Hermes and Node 20 lack. Metro resolves only core-js's single modules.
import "core-js/modules/es.iterator.constructor.js";
import "core-js/modules/es.iterator.every.js";
import "core-js/modules/es.iterator.filter.js";
import "core-js/modules/es.iterator.find.js";
import "core-js/modules/es.iterator.for-each.js";
import "core-js/modules/es.iterator.map.js";
import "core-js/modules/es.iterator.some.js";
import "core-js/modules/es.iterator.to-array.js";

// PDF.js passes null options. Expo's structuredClone throws on those, and the read then never settles.
const cloneValue = globalThis.structuredClone;
globalThis.structuredClone = (value, options) => cloneValue(value, options ?? undefined);
