import type { SessionDetail } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/shell/QueryFallback";
import { Screen } from "@/components/ui";
import { useSession } from "@/hooks/api/useSessions";

interface SessionLoaderProps {
  sessionId: string;
  back?: boolean;
  onBack?: () => void;
  children: (session: SessionDetail) => ReactElement;
}

/** Renders `children` once the session has loaded, and a loading or error screen until then. */
export function SessionLoader({
  sessionId,
  back = true,
  onBack,
  children,
}: SessionLoaderProps): ReactElement {
  const { t } = useTranslation("review");
  const query = useSession(sessionId);
  if (query.data) return children(query.data);
  return (
    <Screen title={t("session")} back={back} onBack={onBack}>
      <QueryFallback query={query} />
    </Screen>
  );
}
