import { isSessionWritable, type RefusedEntry, type SessionDetail } from "@fournil/domain";
import Ban from "lucide-react-native/icons/ban";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useProductLabels } from "@/components/movements/useProductLabels";
import { Button } from "@/components/ui";
import { useApiMutation, useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

import { createSuccessHandler } from "../createSuccessHandler";
import { MutationDialog } from "../MutationDialog";
import { DecisionCard } from "./DecisionCard";
import { ResubmissionDialog } from "./ResubmissionDialog";

function DismissalDialog({
  entryId,
  onClose,
}: {
  entryId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("review");
  const mutation = useApiMutation("dismissRefusedEntry");

  function dismissEntry(): void {
    mutation.mutate(
      { params: { id: entryId } },
      createSuccessHandler(t("refused.dismissed"), onClose),
    );
  }

  return (
    <MutationDialog
      title={t("refused.dismissTitle")}
      description={t("refused.dismissDescription")}
      mutation={mutation}
      onConfirm={dismissEntry}
      onClose={onClose}
    />
  );
}

interface RefusedEntryCardProps {
  session: SessionDetail;
  entry: RefusedEntry;
}

export function RefusedEntryCard({ session, entry }: RefusedEntryCardProps): ReactElement {
  const { t } = useTranslation("review");
  const { getStaffName } = useShop();
  const { formatDayAndTime, formatMoney } = useFormat();
  const { describeLines } = useProductLabels();
  const [openDialog, setOpenDialog] = useState<"resubmit" | "dismiss" | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const { state } = session;
  const content =
    entry.amount === null
      ? describeLines(entry.lines, entry.lines.length)
      : formatMoney(entry.amount);

  return (
    <DecisionCard
      icon={Ban}
      title={t(`refused.titles.${entry.type}`)}
      sentences={[
        t("refused.summary", {
          content,
          name: getStaffName(entry.createdBy),
          time: formatDayAndTime(entry.occurredAt),
        }),
        t(`refused.hints.${isSessionWritable(state) ? "reopened" : state}`),
      ]}
      testID="refused-entry-card"
    >
      <View className="flex-row flex-wrap gap-1.5">
        {isSessionWritable(state) && (
          <Button
            label={t("refused.book")}
            variant="outline"
            size="sm"
            onPress={() => setOpenDialog("resubmit")}
            className="grow"
          />
        )}
        <Button
          label={t("refused.dismiss")}
          variant="outline"
          size="sm"
          onPress={() => setOpenDialog("dismiss")}
          className="grow"
        />
      </View>
      {openDialog === "resubmit" && (
        <ResubmissionDialog session={session} entry={entry} onClose={closeDialog} />
      )}
      {openDialog === "dismiss" && <DismissalDialog entryId={entry.id} onClose={closeDialog} />}
    </DecisionCard>
  );
}
