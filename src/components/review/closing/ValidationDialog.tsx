import { type SessionDetail, type WarningCode } from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CheckboxRow, Text } from "@/components/ui";
import { useApiMutation, useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

import { createSuccessHandler } from "../createSuccessHandler";
import { MutationDialog } from "../MutationDialog";
import { OptionalNoteField } from "../OptionalNoteField";
import { useWarningDescription } from "../useWarningDescription";
import { CollectedCard } from "./CollectedCard";

export interface SessionDialogProps {
  session: SessionDetail;
  onClose: () => void;
}

export function ValidationDialog({ session, onClose }: SessionDialogProps): ReactElement {
  const { t } = useTranslation("review");
  const { getStaffName } = useShop();
  const { formatMoney } = useFormat();
  const describeWarning = useWarningDescription();
  const mutation = useApiMutation("validateSession");
  // An amount and not a boolean, so that takings that arrive meanwhile clear the checkbox.
  const [confirmedCollected, setConfirmedCollected] = useState<number>();
  const [seenWarnings, setSeenWarnings] = useState<WarningCode[]>([]);
  const [note, setNote] = useState("");
  const { totals, warnings } = session;
  const isCollectedConfirmed = confirmedCollected === totals.collected;

  function getDisabledReason(): string | undefined {
    if (!isCollectedConfirmed) return t("validate.confirmMoneyFirst");
    const count = warnings.filter(({ code }) => !seenWarnings.includes(code)).length;
    return count > 0 ? t("validate.acceptWarningsFirst", { count }) : undefined;
  }

  function setWarningAccepted(code: WarningCode, isAccepted: boolean): void {
    setSeenWarnings((codes) =>
      isAccepted ? [...codes, code] : codes.filter((other) => other !== code),
    );
  }

  function validateSession(): void {
    const body = { confirmedCollected, acceptWarnings: warnings.length > 0, seenWarnings, note };
    mutation.mutate(
      { params: { id: session.id }, body },
      createSuccessHandler(t("validate.success"), onClose),
    );
  }

  return (
    <MutationDialog
      title={t("validate.title")}
      description={t("validate.description", { name: getStaffName(session.sellerId) })}
      confirmLabel={t("validate.action")}
      disabledReason={getDisabledReason()}
      dirty={note !== ""}
      mutation={mutation}
      onConfirm={validateSession}
      onClose={onClose}
    >
      <CollectedCard totals={totals} />
      <CheckboxRow
        label={t("validate.received", { amount: formatMoney(totals.collected) })}
        value={isCollectedConfirmed}
        onChange={(isChecked) => setConfirmedCollected(isChecked ? totals.collected : undefined)}
      />
      {warnings.length > 0 && (
        <Text variant="label" weight="semibold" tone="warning">
          {t("validate.warningsHeading")}
        </Text>
      )}
      {warnings.map((warning) => (
        <CheckboxRow
          key={warning.code}
          label={t(`warnings.${warning.code}.title`)}
          description={describeWarning(warning)}
          value={seenWarnings.includes(warning.code)}
          onChange={(isChecked) => setWarningAccepted(warning.code, isChecked)}
        />
      ))}
      <OptionalNoteField value={note} onChange={setNote} />
    </MutationDialog>
  );
}
