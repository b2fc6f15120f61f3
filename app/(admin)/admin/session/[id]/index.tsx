import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SessionLoader } from "@/components/review/SessionLoader";
import { SessionReview } from "@/components/review/SessionReview";
import { navigateBack } from "@/components/ui";

export default function SessionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SessionLoader sessionId={id}>
      {(session) => <SessionReview session={session} onBack={navigateBack} />}
    </SessionLoader>
  );
}
