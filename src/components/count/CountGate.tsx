import type { Section } from "@fournil/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui";
import { useCountContext, type CountContext } from "@/hooks/count/useCountContext";

import { QueryFallback } from "../shell/QueryFallback";

interface CountGateProps {
  /** Defaults to the signed-in seller's. */
  section?: Section;
  children: (context: CountContext) => ReactNode;
}

/** Renders `children` once the section's records have loaded. */
export function CountGate({ section, children }: CountGateProps): ReactNode {
  const { t } = useTranslation("count");
  const { context, query } = useCountContext(section);
  if (context) return children(context);
  return (
    <Screen title={t("title")} back>
      <QueryFallback query={query} />
    </Screen>
  );
}
