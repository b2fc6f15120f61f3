import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SessionLoader } from "@/components/review/SessionLoader";
import { RecordedCountScreen } from "@/components/review/tabs/RecordedCountScreen";

export default function CountRoute(): ReactElement {
  const { id, countId } = useLocalSearchParams<{ id: string; countId: string }>();
  return (
    <SessionLoader sessionId={id}>
      {(session) => <RecordedCountScreen session={session} countId={countId} />}
    </SessionLoader>
  );
}
