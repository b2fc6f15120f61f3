import type { SessionDetail } from "@fournil/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AuditList } from "@/components/audit/AuditList";
import { ListRow, RowGroup, SectionHeading } from "@/components/ui";

import { useCountLabels } from "./useCountLabels";

export function HistoryTab({ session }: { session: SessionDetail }): ReactElement {
  const { t } = useTranslation("review");
  const getCountLabels = useCountLabels();

  const header = (
    <>
      <SectionHeading title={t("history.counts")} />
      <RowGroup>
        {session.counts.map((count) => (
          <ListRow
            key={count.id}
            {...getCountLabels(count)}
            strikethrough={count.isCancelled}
            onPress={() => router.push(`/admin/session/${session.id}/count?countId=${count.id}`)}
          />
        ))}
      </RowGroup>
      <SectionHeading title={t("history.log")} />
    </>
  );
  return <AuditList sessionId={session.id} header={header} />;
}
