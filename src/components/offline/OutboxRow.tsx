import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, Button, Notice, Text } from "@/components/ui";
import { useIsOnline, useOptionalAccount, type OutboxEntry } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormat } from "@/hooks/useFormat";
import { createDomainError } from "@/services/api/apiClient";

import { EntryTimeDialog } from "./EntryTimeDialog";
import { PendingBadge } from "./PendingBadge";
import { RefusalActions } from "./RefusalActions";
import { useWriteDescription } from "./useWriteDescription";

interface OutboxRowProps {
  entry: OutboxEntry;
  /** True when the entry depends on a refused one. */
  isBlocked: boolean;
}

function StatusBadge({ status }: Pick<OutboxEntry, "status">): ReactElement {
  const { t } = useTranslation(["offline", "common"]);
  if (status === "refused")
    return <Badge label={t("entry.refused")} tone="danger" icon={CircleAlert} />;
  if (status === "undated") return <Badge label={t("entry.undated")} tone="warning" icon={Clock} />;
  return <PendingBadge />;
}

/** Phones are shared, so only its author and an administrator see an entry's figures. */
export function OutboxRow({ entry, isBlocked }: OutboxRowProps): ReactElement {
  const { t } = useTranslation(["offline", "common"]);
  const account = useOptionalAccount();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { formatAge, formatDayAndTime } = useFormat();
  const { title, details } = useWriteDescription(entry.write);
  const [isAskingTime, setIsAskingTime] = useState(false);

  const isAuthor = account?.id === entry.actor.id;
  const canManage = isAuthor || account?.role === "admin";
  // The shop's time zone is unknown while nobody is signed in.
  const time = account ? formatDayAndTime(entry.occurredAt) : formatAge(entry.occurredAt);

  return (
    <View className="gap-2 px-3.5 py-3" testID="outbox-entry">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="semibold">{title}</Text>
          <StatusBadge status={entry.status} />
        </View>
        {canManage && <Text variant="label">{details}</Text>}
        <Text variant="caption" tone="muted">
          {[time, t(`common:sections.${entry.section}`), entry.actor.name].join(" · ")}
        </Text>
      </View>
      {entry.refusal && (
        <Notice tone="danger">{getErrorMessage(createDomainError(entry.refusal))}</Notice>
      )}
      {isBlocked && <Notice tone="neutral">{t("entry.blocked")}</Notice>}
      {!isAuthor && isOnline && (
        <Notice tone="neutral">{t("entry.awaitsAuthor", { name: entry.actor.name })}</Notice>
      )}
      {canManage && entry.status === "refused" && (
        <RefusalActions entry={entry} isAuthor={isAuthor} />
      )}
      {isAuthor && entry.status === "undated" && (
        <Button label={t("entry.setTime")} size="sm" onPress={() => setIsAskingTime(true)} />
      )}
      {isAskingTime && <EntryTimeDialog entry={entry} onClose={() => setIsAskingTime(false)} />}
    </View>
  );
}
