import type { ReactNode } from "react";

/** A plain element, because the modal's focus trap would stop on a Pressable. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  return <div aria-hidden onClick={onPress} style={{ position: "absolute", inset: 0 }} />;
}
