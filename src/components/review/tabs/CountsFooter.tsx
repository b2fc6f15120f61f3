import { isSessionWritable, type SessionDetail } from "@fournil/domain";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExplanationLink } from "@/components/session/ExplanationLink";
import { SlipButton } from "@/components/session/SlipButton";
import { ListRow, RowGroup, SectionHeading, Text } from "@/components/ui";

import { useCountLabels } from "./useCountLabels";

export function CountsFooter({ session }: { session: SessionDetail }): ReactElement {
  const { t } = useTranslation("review");
  const getCountLabels = useCountLabels();
  const sessionPath = `/admin/session/${session.id}`;

  return (
    <>
      {isSessionWritable(session.state) && session.lines.length > 0 && (
        <Text variant="caption" tone="muted">
          {t("counts.hint")}
        </Text>
      )}
      <ExplanationLink onPress={() => router.push(`${sessionPath}/explanation`)} />
      <SlipButton session={session} />
      <SectionHeading title={t("counts.recorded")} />
      <RowGroup>
        {session.counts.map((count) => (
          <ListRow
            key={count.id}
            {...getCountLabels(count)}
            strikethrough={count.isCancelled}
            onPress={() => router.push(`${sessionPath}/count?countId=${count.id}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
