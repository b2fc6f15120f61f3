import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SessionExplanationScreen } from "@/components/session/SessionExplanationScreen";
import { QueryFallback } from "@/components/shell/QueryFallback";
import { Screen } from "@/components/ui";
import { useOwnSession } from "@/hooks/api/useOwnSession";

export function OwnExplanationScreen({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation("session");
  const { session, query } = useOwnSession(sessionId);
  if (session) return <SessionExplanationScreen session={session} />;

  return (
    <Screen title={t("explanation.title")} back>
      <QueryFallback query={query} />
    </Screen>
  );
}
