import type { HTMLAttributes } from "react";

type KeyBindingProps = Pick<HTMLAttributes<HTMLElement>, "tabIndex" | "onKeyDown">;

/** Makes a view focusable and calls the handler stored under each `KeyboardEvent.key`. */
export function createKeyBindingProps(
  handlersByKey: Readonly<Record<string, () => void>>,
): KeyBindingProps {
  return {
    tabIndex: 0,
    onKeyDown: (event) => {
      const handler = handlersByKey[event.key];
      if (!handler) return;
      event.preventDefault();
      handler();
    },
  };
}

/** react-native-web presses on Space only for the button role. These props add it to other roles. */
export const PRESS_ON_SPACE_PROPS: KeyBindingProps = {
  onKeyDown: (event) => {
    if (event.key !== " ") return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};
