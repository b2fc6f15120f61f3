import type { ReactElement } from "react";

import { usePeriod } from "../filters/usePeriod";
import { TraceProductList } from "./TraceProductList";
import { TraceSplitView } from "./TraceSplitView";

export function TraceScreen(): ReactElement {
  const selection = usePeriod({ kind: "week" });
  return (
    <TraceSplitView selection={selection} renderList={(props) => <TraceProductList {...props} />} />
  );
}
