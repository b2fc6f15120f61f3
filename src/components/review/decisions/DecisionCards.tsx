import type { SessionDetail } from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, SectionHeading } from "@/components/ui";

import { DeliveryQueryCard } from "./DeliveryQueryCard";
import { DisputeCard } from "./DisputeCard";
import { RefusedEntryCard } from "./RefusedEntryCard";

const DISPUTE_PAGE_SIZE = 5;

/** A session's disputes, delivery queries and refused entries. */
export function DecisionCards({ session }: { session: SessionDetail }): ReactElement {
  const { t } = useTranslation("review");
  const [visibleCount, setVisibleCount] = useState(DISPUTE_PAGE_SIZE);
  const unruled = session.disputes.filter(({ ruling }) => !ruling);
  const disputes = [...unruled, ...session.disputes.filter(({ ruling }) => ruling)];

  return (
    <>
      {disputes.length > 0 && (
        <SectionHeading
          title={t("disputeCount", { count: disputes.length })}
          detail={
            unruled.length > 0 ? t("dispute.unruledCount", { count: unruled.length }) : undefined
          }
        />
      )}
      {disputes.slice(0, visibleCount).map((dispute) => (
        <DisputeCard key={dispute.id} session={session} dispute={dispute} />
      ))}
      {disputes.length > visibleCount && (
        <Button
          label={t("dispute.showMore")}
          variant="outline"
          size="sm"
          onPress={() => setVisibleCount(visibleCount + DISPUTE_PAGE_SIZE)}
        />
      )}
      {session.deliveryQueries.map((query) => (
        <DeliveryQueryCard key={query.id} session={session} query={query} />
      ))}
      {session.refusedEntries
        .filter((entry) => !entry.dismissedAt)
        .map((entry) => (
          <RefusedEntryCard key={entry.id} session={session} entry={entry} />
        ))}
    </>
  );
}
