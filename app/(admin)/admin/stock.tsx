import type { ReactElement } from "react";

import { ShelvesScreen } from "@/components/shelves/ShelvesScreen";

export default function StockRoute(): ReactElement {
  return <ShelvesScreen back />;
}
