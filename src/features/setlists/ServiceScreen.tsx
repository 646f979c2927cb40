import { router } from "expo-router";
import type { ReactNode } from "react";
import { Screen } from "@/src/components/layout/Screen";
import { ServiceEditor } from "./ServiceEditor";

export function ServiceScreen({ setlistId }: { setlistId: string }): ReactNode {
  return (
    <Screen>
      <ServiceEditor
        setlistId={setlistId}
        onDuplicated={(id) => router.replace({ pathname: "/setlist/[id]", params: { id } })}
      />
    </Screen>
  );
}
