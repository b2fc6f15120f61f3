import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SessionLoader } from "@/components/review/SessionLoader";
import { SessionExplanationScreen } from "@/components/session/SessionExplanationScreen";

export default function ExplanationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SessionLoader sessionId={id}>
      {(session) => <SessionExplanationScreen session={session} />}
    </SessionLoader>
  );
}
