import type { ReactElement } from "react";

import { useUsualProductIds } from "@/hooks/api/useMovements";

import { MovementSheet, type MovementSheetProps } from "./MovementSheet";

export type TypedSheetProps = Omit<MovementSheetProps, "leadingIds" | "describeLine">;

/** Lists the products that are usually delivered first. */
export function ReceiptSheet(props: TypedSheetProps): ReactElement {
  return <MovementSheet {...props} leadingIds={useUsualProductIds(props.section)} />;
}
