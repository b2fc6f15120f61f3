import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ProductStoryScreen } from "@/components/seller/ProductStoryScreen";

export default function ProductRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProductStoryScreen productId={id} />;
}
