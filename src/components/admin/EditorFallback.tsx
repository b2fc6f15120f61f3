import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/shell/QueryFallback";
import { EmptyState, Screen } from "@/components/ui";

interface EditorFallbackProps {
  title: string;
  query: UseQueryResult;
  onBack?: () => void;
}

/** Replaces an editor whose record is not loaded yet, or does not exist. */
export function EditorFallback({ title, query, onBack }: EditorFallbackProps): ReactElement {
  const { t } = useTranslation("errors");
  return (
    <Screen title={title} onBack={onBack}>
      {query.data ? <EmptyState title={t("codes.not_found")} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
