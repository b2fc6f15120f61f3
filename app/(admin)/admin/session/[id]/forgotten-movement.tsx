import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SessionLoader } from "@/components/review/SessionLoader";
import { ForgottenMovementScreen } from "@/components/review/tabs/ForgottenMovementScreen";

export default function ForgottenMovementRoute(): ReactElement {
  const { id, type } = useLocalSearchParams<{ id: string; type?: string }>();
  return (
    <SessionLoader sessionId={id}>
      {(session) => (
        <ForgottenMovementScreen
          session={session}
          type={type === "return" ? "return" : "receipt"}
        />
      )}
    </SessionLoader>
  );
}
