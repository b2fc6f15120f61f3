import { computeStock, type QuantityLine, type ReturnReason, type Timeline } from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Notice, Screen } from "@/components/ui";
import { createId, useQueueWrite } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import type { SheetDraft } from "@/services/count/sheetDraft";

import type { RecordedType } from "../movementTypes";
import { ReturnReasonField } from "../ReturnReasonField";
import { MovementLineList } from "./MovementLineList";
import { RecipientNotice } from "./RecipientNotice";

interface MovementConfirmationProps {
  type: RecordedType;
  timeline: Timeline;
  lines: QuantityLine[];
  draft: SheetDraft | null;
  onBack: () => void;
  onSaved: (movementId: string) => void;
}

export function MovementConfirmation({
  type,
  timeline,
  lines,
  draft,
  onBack,
  onSaved,
}: MovementConfirmationProps): ReactElement {
  const { t } = useTranslation(["clerk", "common"]);
  const getErrorMessage = useErrorMessage();
  const queueWrite = useQueueWrite();
  const [id] = useState(createId);
  const [reason, setReason] = useState<ReturnReason | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { section, sellerId } = computeStock(timeline);

  // The draft is cleared only once the save has finished, so it must not be edited meanwhile.
  function returnToSheet(): void {
    if (!isSaving) onBack();
  }
  useHardwareBack(returnToSheet);

  async function saveMovement(): Promise<void> {
    setIsSaving(true);
    setErrorMessage(null);
    try {
      const body = { id, type, section, lines, reason };
      const write = { route: "recordMovement", body } as const;
      await queueWrite({ write, section, draft, awaitResponse: true });
      onSaved(id);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsSaving(false);
    }
  }

  const footer = (
    <>
      {errorMessage ? <Notice tone="danger">{errorMessage}</Notice> : null}
      <Button
        label={t(`${type}.save`)}
        loading={isSaving}
        disabledReason={type === "return" && !reason ? t("form.chooseReason") : undefined}
        onPress={saveMovement}
      />
    </>
  );

  return (
    <Screen
      title={t(`${type}.check`)}
      subtitle={t(`common:sections.${section}`)}
      onBack={returnToSheet}
      footer={footer}
      scroll={false}
      testID="movement-confirmation"
    >
      <MovementLineList
        lines={lines}
        header={
          <>
            <RecipientNotice
              type={type}
              section={section}
              sellerId={sellerId}
              step="confirmation"
            />
            {type === "return" && <ReturnReasonField value={reason} onChange={setReason} />}
          </>
        }
      />
    </Screen>
  );
}
