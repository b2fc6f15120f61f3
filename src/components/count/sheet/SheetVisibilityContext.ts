import { createContext } from "react";

/** False while a sheet is mounted in advance and still hidden. */
export const SheetVisibilityContext = createContext(true);
