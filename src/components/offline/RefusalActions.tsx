import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, ConfirmDialog } from "@/components/ui";
import { isConflictingOpening, useOutboxActions, type OutboxEntry } from "@/hooks/api";

interface RefusalActionsProps {
  entry: OutboxEntry;
  /** An entry is sent with its author's token, so nobody else can retry it. */
  isAuthor: boolean;
}

export function RefusalActions({ entry, isAuthor }: RefusalActionsProps): ReactElement {
  const { t } = useTranslation(["offline", "common"]);
  const { retryEntry, dismissEntry } = useOutboxActions();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      {isAuthor && isConflictingOpening(entry) && (
        <Button
          label={t("entry.takeOver")}
          size="sm"
          onPress={() => router.dismissTo("/seller/take-over")}
        />
      )}
      <View className="flex-row gap-2">
        {isAuthor && (
          <Button
            label={t("common:retry")}
            variant="outline"
            size="sm"
            className="flex-1"
            onPress={() => retryEntry(entry.id)}
          />
        )}
        <Button
          label={t("entry.dismiss")}
          variant="outline"
          size="sm"
          className="flex-1"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmDialog
        visible={isConfirming}
        title={t("dismiss.title")}
        description={t("dismiss.description")}
        confirmLabel={t("dismiss.confirm")}
        confirmVariant="danger"
        onConfirm={() => dismissEntry(entry.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
