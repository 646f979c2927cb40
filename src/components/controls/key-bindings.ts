import type { ViewProps } from "react-native";

/** Phones activate and adjust the focused control themselves, through its accessibility actions. */
export function createKeyBindingProps(
  _handlersByKey: Readonly<Record<string, () => void>>,
): Pick<ViewProps, "tabIndex"> {
  return {};
}

export const PRESS_ON_SPACE_PROPS = {};
