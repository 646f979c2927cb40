import type { ReactNode } from "react";
import { Button } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import type { IconName } from "../text/Icon";
import { useHasLargeText } from "../text/use-has-large-text";
import { useIsWide } from "./use-is-wide";

interface AppBarButtonProps {
  readonly label: string;
  readonly icon: IconName;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

/** A screen's main action. It shows `icon` where large text leaves no room for `label` beside the title. */
export function AppBarButton({ icon, ...props }: AppBarButtonProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const isWide = useIsWide();
  return hasLargeText && !isWide ? (
    <IconButton {...props} variant="filled" icon={icon} />
  ) : (
    <Button {...props} />
  );
}
