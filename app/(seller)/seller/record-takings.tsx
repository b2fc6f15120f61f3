import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import {
  RecordTakingsScreen,
  type RecordTakingsParams,
} from "@/components/seller/RecordTakingsScreen";

export default function RecordTakingsRoute(): ReactElement {
  const { sessionId, paymentId } = useLocalSearchParams<RecordTakingsParams>();
  return <RecordTakingsScreen sessionId={sessionId} paymentId={paymentId} />;
}
