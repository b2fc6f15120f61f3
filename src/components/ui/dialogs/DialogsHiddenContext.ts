import { createContext } from "react";

/** Hides every descendant dialog while true, since a native modal would cover a lock screen. */
export const DialogsHiddenContext = createContext(false);
