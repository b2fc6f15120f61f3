import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { TakingsScreen } from "@/components/takings/TakingsScreen";

export default function TakingsRoute(): ReactElement {
  const { id, paymentId } = useLocalSearchParams<{ id: string; paymentId?: string }>();
  return <TakingsScreen sessionId={id} paymentId={paymentId} />;
}
