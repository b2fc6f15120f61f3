import type { ReactElement } from "react";

import { MovementsScreen } from "@/components/movements/MovementsScreen";

export default function MovementsRoute(): ReactElement {
  return <MovementsScreen back />;
}
