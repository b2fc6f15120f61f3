import type { SessionSpan, Timeline } from "@fournil/domain";
import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/shell/QueryFallback";
import { EmptyState, Screen } from "@/components/ui";
import { useOwnTimeline } from "@/hooks/api/useOwnSession";

export interface OpenSessionProps {
  timeline: Timeline;
  span: SessionSpan;
  pendingIds: ReadonlySet<string>;
}

interface NoOpenSessionScreenProps {
  title: string;
  /** True for a stack screen, and false for a tab. */
  back?: boolean;
}

interface OpenSessionGateProps extends NoOpenSessionScreenProps {
  children: (openSession: OpenSessionProps) => ReactElement;
}

export function NoOpenSessionScreen({ title, back }: NoOpenSessionScreenProps): ReactElement {
  const { t } = useTranslation("seller");
  const { timeline, query } = useOwnTimeline();

  function openSessionList(): void {
    if (back) router.dismissTo("/seller/sessions");
    else router.navigate("/seller/sessions");
  }

  return (
    <Screen title={title} back={back}>
      {timeline ? (
        <EmptyState
          icon={History}
          title={t("offDuty.title")}
          description={t("offDuty.description")}
          action={{ label: t("offDuty.action"), variant: "outline", onPress: openSessionList }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

/** Renders a screen that needs the seller's open session, or says why it cannot. */
export function OpenSessionGate({ children, ...screenProps }: OpenSessionGateProps): ReactElement {
  const { timeline, ownSpan, pendingIds } = useOwnTimeline();
  if (!timeline || !ownSpan) return <NoOpenSessionScreen {...screenProps} />;
  return children({ timeline, span: ownSpan, pendingIds });
}
