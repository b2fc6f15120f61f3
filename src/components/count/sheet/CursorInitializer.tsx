import { useContext, useLayoutEffect } from "react";

import { getCursorLine, type Sheet } from "@/services/count/sheet";
import { initializeCursor } from "@/services/count/sheetActions";

import { SheetVisibilityContext } from "./SheetVisibilityContext";

/** Gives the sheet a cursor. Once the sheet is visible, a change of its lines never moves it. */
export function CursorInitializer({ sheet }: { sheet: Sheet }): null {
  const isVisible = useContext(SheetVisibilityContext);
  useLayoutEffect(() => {
    if (!isVisible || !getCursorLine(sheet)) initializeCursor(sheet);
  }, [isVisible, sheet]);
  return null;
}
