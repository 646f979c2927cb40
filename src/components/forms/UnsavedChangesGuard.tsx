import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";
import { useUnloadWarning } from "@/lib/device/use-unload-warning";
import { DiscardDialog } from "./DiscardDialog";

/** Asks before the current screen is left while `hasChanges`. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  useUnloadWarning(hasChanges);
  if (!blockedAction) return null;
  const discardChanges = (): void => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return <DiscardDialog onDiscard={discardChanges} onCancel={() => setBlockedAction(null)} />;
}
