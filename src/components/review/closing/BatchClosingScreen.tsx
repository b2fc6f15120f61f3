import { canCloseInBatch, LIMITS, type SessionSummary } from "@fournil/domain";
import Lock from "lucide-react-native/icons/lock";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BalanceBadge } from "@/components/session/BalanceBadge";
import { QueryFallback } from "@/components/shell/QueryFallback";
import { Badge, Button, CardList, CheckboxRow, EmptyState, Screen } from "@/components/ui";
import { useSession, useSessionList } from "@/hooks/api/useSessions";
import { useFormat } from "@/hooks/useFormat";

import { useSessionFilters } from "../list/useSessionFilters";
import { useSessionLabels } from "../useSessionLabels";
import { BatchClosingDialog } from "./BatchClosingDialog";
import { ClosingNotices } from "./ClosingNotices";

interface CandidateRowProps {
  session: SessionSummary;
  selected: boolean;
  onChange: (selected: boolean) => void;
}

function CandidateRow({ session, selected, onChange }: CandidateRowProps): ReactElement {
  const { t } = useTranslation("review");
  const { formatMoney } = useFormat();
  const { title, subtitle } = useSessionLabels(session);
  const { data: detail } = useSession(session.id);

  return (
    <View className="gap-1.5 px-3.5 pb-3 pt-1.5">
      <CheckboxRow label={title} description={subtitle} value={selected} onChange={onChange} />
      <View className="flex-row flex-wrap gap-1.5">
        <Badge label={t("batch.collected", { amount: formatMoney(session.totals.collected) })} />
        <BalanceBadge totals={session.totals} />
      </View>
      {detail && <ClosingNotices session={detail} />}
    </View>
  );
}

/** Validates and closes, with one PIN, the filtered sessions that need no decision. */
export function BatchClosingScreen(): ReactElement {
  const { t } = useTranslation("review");
  const { filters } = useSessionFilters();
  const query = useSessionList(filters);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [confirmedSessions, setConfirmedSessions] = useState<SessionSummary[] | null>(null);
  const candidates = (query.data ?? []).filter(canCloseInBatch).slice(0, LIMITS.closeBatchSize);
  const selection = candidates.filter(({ id }) => !excludedIds.includes(id));
  const count = selection.length;

  function setSelected(id: string, selected: boolean): void {
    setExcludedIds((ids) => (selected ? ids.filter((other) => other !== id) : [...ids, id]));
  }

  const footer = candidates.length > 0 && (
    <Button
      label={t("batch.action", { count })}
      icon={Lock}
      variant="dark"
      disabledReason={count === 0 ? t("batch.selectFirst") : undefined}
      onPress={() => setConfirmedSessions(selection)}
    />
  );

  return (
    <Screen
      back
      title={t("batch.title")}
      subtitle={t("batch.subtitle")}
      footer={footer}
      scroll={false}
      testID="batch-closing"
    >
      <CardList
        data={candidates}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CandidateRow
            session={item}
            selected={selection.includes(item)}
            onChange={(selected) => setSelected(item.id, selected)}
          />
        )}
        empty={
          query.data ? (
            <EmptyState icon={Lock} title={t("batch.empty")} />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
      {confirmedSessions && (
        <BatchClosingDialog
          sessions={confirmedSessions}
          onClose={() => setConfirmedSessions(null)}
        />
      )}
    </Screen>
  );
}
