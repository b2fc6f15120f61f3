import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ProductHistoryScreen } from "@/components/seller/ProductHistoryScreen";

export default function ProductRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProductHistoryScreen productId={id} />;
}
