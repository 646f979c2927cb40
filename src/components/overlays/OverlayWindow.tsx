import { createContext, type ReactNode, use } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

export interface OverlayWindowProps {
  readonly label: string;
  /** Set it when the content opens a file picker, a share sheet or a print dialog. */
  readonly opensSystemScreen?: boolean;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

const IsInsideModalContext = createContext(false);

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
  const isNested = use(IsInsideModalContext);
  if (Platform.OS === "ios" && isNested && !opensSystemScreen)
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <IsInsideModalContext value>{children}</IsInsideModalContext>
    </Modal>
  );
}
