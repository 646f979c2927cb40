import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

/** The 20 languages that system translators share, and Nepali, which none of them has. */
export const TARGET_LANGUAGES: ReadonlyMap<string, MessageDescriptor> = new Map([
  ["en", msg`English`],
  ["ne", msg`Nepali`],
  ["hi", msg`Hindi`],
  ["ar", msg`Arabic`],
  ["zh-Hans", msg`Chinese (Simplified)`],
  ["zh-Hant", msg`Chinese (Traditional)`],
  ["nl", msg`Dutch`],
  ["fr", msg`French`],
  ["de", msg`German`],
  ["id", msg`Indonesian`],
  ["it", msg`Italian`],
  ["ja", msg`Japanese`],
  ["ko", msg`Korean`],
  ["pl", msg`Polish`],
  ["pt", msg`Portuguese`],
  ["ru", msg`Russian`],
  ["es", msg`Spanish`],
  ["th", msg`Thai`],
  ["tr", msg`Turkish`],
  ["uk", msg`Ukrainian`],
  ["vi", msg`Vietnamese`],
]);
