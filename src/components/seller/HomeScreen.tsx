import { getDutyState, type DutyState, type Timeline } from "@fournil/domain";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { UnsignedChangeHome } from "@/components/handover/UnsignedChangeHome";
import { LiveBadge } from "@/components/offline/LiveBadge";
import { QueryFallback } from "@/components/shell/QueryFallback";
import { Screen } from "@/components/ui";
import { useAccount } from "@/hooks/api";
import { useOwnTimeline } from "@/hooks/api/useOwnSession";
import { useUnsignedChange } from "@/hooks/count/useUnsignedChange";
import { useRecentTimeFormat } from "@/hooks/useRecentTimeFormat";

import { OffDutyHome } from "./OffDutyHome";
import { OnDutyHome } from "./OnDutyHome";

interface HomeBodyProps {
  timeline: Timeline;
  duty: DutyState;
  pendingIds: ReadonlySet<string>;
}

function HomeBody({ timeline, duty, pendingIds }: HomeBodyProps): ReactElement {
  if (duty.kind !== "on_duty") return <OffDutyHome timeline={timeline} duty={duty} />;
  return <OnDutyHome timeline={timeline} span={duty.span} pendingIds={pendingIds} />;
}

/** Memoized, because the router re-renders a route on navigation and the stock list is costly. */
export const HomeScreen = memo(function HomeScreen(): ReactElement {
  const { t } = useTranslation(["seller", "common"]);
  const formatRecentTime = useRecentTimeFormat();
  const { id, name } = useAccount();
  const { section, timeline, pendingIds, query } = useOwnTimeline();
  const unsignedChange = useUnsignedChange();
  if (unsignedChange) return <UnsignedChangeHome />;

  const duty = timeline && getDutyState(timeline, id);
  const details: string[] = [t(`common:sections.${section}`)];
  if (duty?.kind === "on_duty") {
    details.push(t("home.onDutySince", { time: formatRecentTime(duty.span.session.openedAt) }));
  }

  return (
    <Screen
      title={t("home.greeting", { name })}
      subtitle={details.join(" · ")}
      right={<LiveBadge />}
      scroll={false}
      testID="seller-home"
    >
      {timeline && duty ? (
        <HomeBody timeline={timeline} duty={duty} pendingIds={pendingIds} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
});
