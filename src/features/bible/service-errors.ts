import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import {
  BibleServiceError,
  type BibleServiceErrorKind,
} from "@worship/core/bible/online/service-error";

interface ErrorText {
  readonly title: MessageDescriptor;
  readonly message: MessageDescriptor;
}

const SERVICE_ERROR_TEXTS: Record<BibleServiceErrorKind, ErrorText> = {
  offline: {
    title: msg`Needs connection`,
    message: msg`Connect to the internet and try again. The Bibles on this device still work.`,
  },
  "refused-key": {
    title: msg`The ESV key was refused`,
    message: msg`Check your key in Settings, then try again.`,
  },
  throttled: {
    title: msg`Too many requests`,
    message: msg`The Bible service asks you to wait. Try again in a minute.`,
  },
  "bad-response": {
    title: msg`The Bible service did not answer properly`,
    message: msg`It may be down, or this Wi-Fi may need a sign-in. Try again later.`,
  },
  "broken-download": {
    title: msg`The download was interrupted`,
    message: msg`Nothing was installed. Check your connection and try again.`,
  },
};

/** Returns the text for a failure of an online Bible service, or null for any other `error`. */
export function describeServiceError(error: unknown): ErrorText | null {
  return error instanceof BibleServiceError ? SERVICE_ERROR_TEXTS[error.kind] : null;
}
