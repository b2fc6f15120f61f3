import { canCloseInBatch } from "@fournil/domain";
import { router } from "expo-router";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Lock from "lucide-react-native/icons/lock";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/shell/QueryFallback";
import { CardList, EmptyState, Notice, Screen, SplitView, useIsWideLayout } from "@/components/ui";
import { useSessionList } from "@/hooks/api/useSessions";

import { SessionLoader } from "../SessionLoader";
import { SessionReview } from "../SessionReview";
import { SessionFilterBar } from "./SessionFilterBar";
import { SessionRow } from "./SessionRow";
import { useSessionFilters } from "./useSessionFilters";

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation("review");
  const isWide = useIsWideLayout();
  const { filters, updateFilters } = useSessionFilters();
  const query = useSessionList(filters);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const sessions = query.data ?? [];
  const closableCount = sessions.filter(canCloseInBatch).length;

  function openSession(id: string): void {
    if (isWide) setSelectedId(id);
    else router.push(`/admin/session/${id}`);
  }

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  function openBatchClosing(): void {
    const params = { ...filters, state: filters.state ?? "all" };
    router.push({ pathname: "/admin/session/close-together", params });
  }

  const header = (
    <>
      <SessionFilterBar filters={filters} updateFilters={updateFilters} />
      {closableCount > 1 && (
        <Notice
          tone="good"
          icon={Lock}
          lead={t("batch.lead", { count: closableCount })}
          onPress={openBatchClosing}
        >
          {t("batch.invitation")}
        </Notice>
      )}
    </>
  );
  const emptyKey = filters.state === "handed_over" ? "nothingToReview" : "noMatch";
  const emptyState = (
    <EmptyState
      icon={ClipboardCheck}
      title={t(`list.${emptyKey}`)}
      description={t(`list.${emptyKey}Hint`)}
    />
  );

  const list = (
    <Screen title={t("list.title")} subtitle={t("list.subtitle")} scroll={false} testID="sessions">
      <CardList
        data={sessions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SessionRow
            session={item}
            selected={isWide ? item.id === selectedId : undefined}
            onPress={() => openSession(item.id)}
          />
        )}
        header={header}
        empty={query.data ? emptyState : <QueryFallback query={query} />}
        loadingMore={query.isFetchingNextPage}
        footer={
          query.isFetchNextPageError && (
            <QueryFallback query={{ error: query.error, refetch: loadNextPage }} />
          )
        }
        onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      />
    </Screen>
  );
  const closeDetail = isWide ? undefined : (): void => setSelectedId(null);
  const detail = selectedId ? (
    <SessionLoader key={selectedId} sessionId={selectedId} back={false} onBack={closeDetail}>
      {(session) => <SessionReview session={session} onBack={closeDetail} />}
    </SessionLoader>
  ) : (
    <EmptyState
      icon={ClipboardCheck}
      title={t("list.noSelection")}
      description={t("list.noSelectionHint")}
    />
  );

  return <SplitView list={list} detail={detail} keepDetail={selectedId !== null} />;
}
