import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SessionLoader } from "@/components/review/SessionLoader";
import { SessionReview } from "@/components/review/SessionReview";

export default function SessionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SessionLoader sessionId={id}>
      {(session) => <SessionReview session={session} back />}
    </SessionLoader>
  );
}
