import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

export interface OverlayWindowProps {
  readonly label: string;
  /** Set it when the content opens a file picker, a share sheet or a print dialog. */
  readonly opensSystemScreen?: boolean;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** Tells the enclosing Modal whether an overlay covers it. Null outside a Modal. */
const SetIsCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

/**
 * Shows `children` above the app. When a Modal unmounts together with one nested in it, iOS
 * dismisses only the inner one and the app freezes. A nested overlay is therefore a plain view in
 * the window, unless it `opensSystemScreen`, which that view would cover. Such an overlay must
 * close before its parent does.
 */
export function OverlayWindow({
  label,
  opensSystemScreen,
  onClose,
  children,
}: OverlayWindowProps): ReactNode {
  const setIsParentCovered = use(SetIsCoveredContext);
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  const isNested = setIsParentCovered !== null;
  if (Platform.OS === "ios" && isNested && !opensSystemScreen)
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <SetIsCoveredContext value={setIsCovered}>{children}</SetIsCoveredContext>
    </Modal>
  );
}
