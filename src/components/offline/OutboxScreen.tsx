import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Search from "lucide-react-native/icons/search";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, CardList, EmptyState, Notice, Screen } from "@/components/ui";
import { useIsOnline, useOutboxEntries } from "@/hooks/api";
import { listBlockedIds } from "@/services/outbox/dependencies";
import { useServerStore } from "@/stores/serverStore";

import { OutboxRow } from "./OutboxRow";

function OfflineNotice(): ReactElement {
  const { t } = useTranslation("offline");
  const cause = useServerStore((state) => (state.hasServerMismatch ? "mismatch" : "offline"));
  return (
    <>
      <Notice tone="warning" icon={WifiOff} lead={t(`list.${cause}Lead`)}>
        {t(`list.${cause}Hint`)}
      </Notice>
      <Button
        label={t("list.findServer")}
        icon={Search}
        variant="outline"
        size="sm"
        onPress={() => router.navigate("/connect")}
      />
    </>
  );
}

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation("offline");
  const isOnline = useIsOnline();
  const entries = useOutboxEntries();
  const blockedIds = listBlockedIds(entries);

  return (
    <Screen
      back
      title={t("list.title")}
      subtitle={t("list.subtitle")}
      scroll={false}
      testID="outbox"
    >
      <CardList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <OutboxRow entry={item} isBlocked={blockedIds.has(item.id)} />}
        header={isOnline ? undefined : <OfflineNotice />}
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="good"
            title={t("list.emptyTitle")}
            description={t("list.emptyDescription")}
          />
        }
      />
    </Screen>
  );
}
