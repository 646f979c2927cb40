import { router } from "expo-router";

interface OpenPassageOptions {
  /** Starts read-aloud. */
  readonly autoplay?: boolean;
  readonly translationId?: string;
}

/** Opens the reader above the current screen. `referenceCode` is written like `"JHN 3:16"`. */
export function openPassage(
  referenceCode: string,
  { autoplay, translationId }: OpenPassageOptions = {},
): void {
  router.push({
    pathname: "/passage",
    params: {
      ref: referenceCode,
      ...(translationId && { translation: translationId }),
      ...(autoplay && { autoplay: "1" }),
    },
  });
}
