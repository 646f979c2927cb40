import { createContext } from "react";

/** Whether an AppBar holds the `bubble` slot. False in a tab and in a NightScreen. */
export const HasAppBarBubbleContext = createContext(false);
