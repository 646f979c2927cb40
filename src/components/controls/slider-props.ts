import type { ViewProps } from "react-native";
import { createKeyBindingProps } from "./key-bindings";

/** Makes a dragged view a slider that screen readers and the arrow keys move one step at a time. */
export function createSliderProps(
  percent: number,
  moveOneStep: (direction: 1 | -1) => void,
): ViewProps {
  const increment = (): void => moveOneStep(1);
  const decrement = (): void => moveOneStep(-1);
  return {
    accessible: true,
    role: "slider",
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.round(percent),
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === "increment" ? increment() : decrement(),
    ...createKeyBindingProps({
      ArrowRight: increment,
      ArrowUp: increment,
      ArrowLeft: decrement,
      ArrowDown: decrement,
    }),
  };
}
