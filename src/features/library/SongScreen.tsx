import type { ReactNode } from "react";
import { Screen } from "@/src/components/layout/Screen";
import { SongDetail } from "./SongDetail";

export function SongScreen({ songId }: { songId: string }): ReactNode {
  return (
    <Screen>
      <SongDetail songId={songId} />
    </Screen>
  );
}
