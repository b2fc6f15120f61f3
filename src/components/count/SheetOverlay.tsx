import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { joinClasses } from "@/components/ui";
import { useCountFlowStore, type HostedSheet } from "@/stores/countFlowStore";

import { SheetVisibilityContext } from "./sheet/SheetVisibilityContext";

interface SheetOverlayProps {
  name: HostedSheet;
  children: ReactNode;
}

/** Covers the seller's screens while the sheet `name` is active. Its children do not re-render. */
export function SheetOverlay({ name, children }: SheetOverlayProps): ReactElement {
  const isVisible = useCountFlowStore((state) => state.activeSheet === name);
  return (
    <View
      aria-hidden={!isVisible}
      // A browser keeps the layout of an invisible element, so showing it only repaints.
      className={joinClasses("absolute inset-0", !isVisible && "native:hidden web:invisible")}
    >
      <SheetVisibilityContext value={isVisible}>{children}</SheetVisibilityContext>
    </View>
  );
}
