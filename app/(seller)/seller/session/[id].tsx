import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SessionScreen } from "@/components/seller/SessionScreen";

export default function SessionRoute(): ReactElement {
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: string }>();
  return <SessionScreen sessionId={id} showDecisionsFirst={focus === "decisions"} />;
}
