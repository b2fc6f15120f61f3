import type { QuantityLine, Section } from "@fournil/domain";
import { noteSchema, quantitySchema } from "@fournil/domain/schemas";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import {
  ConfirmDialog,
  FormNumberField,
  FormTextField,
  SegmentedControl,
  showToast,
} from "@/components/ui";
import { createId, useQueueWrite } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormat } from "@/hooks/useFormat";
import { useZodForm } from "@/hooks/useZodForm";

import { useProductLabels } from "./useProductLabels";

const MODES = ["correct", "reverse"] as const;

interface ReversalDialogProps {
  line: QuantityLine & { id: string };
  section: Section;
  onClose: () => void;
}

/** Reverses a movement line with a note, and books the right quantity if there is one. */
export function ReversalDialog({ line, section, onClose }: ReversalDialogProps): ReactElement {
  const { t } = useTranslation("clerk");
  const { describeProducts } = useProductLabels();
  const { formatQuantity } = useFormat();
  const getErrorMessage = useErrorMessage();
  const queueWrite = useQueueWrite();
  const [id] = useState(createId);
  const [mode, setMode] = useState<(typeof MODES)[number]>("correct");

  const qtySchema =
    mode === "correct"
      ? quantitySchema.refine((qty) => qty !== line.qty, t("reversal.sameQuantity"))
      : z
          .unknown()
          .optional()
          .transform(() => null);
  const { control, handleSubmit, setError, formState } = useZodForm(
    z.object({ qty: qtySchema, note: noteSchema }),
    { defaultValues: { qty: null, note: "" } },
  );

  const submitReversal = handleSubmit(async (values) => {
    try {
      await queueWrite({
        write: { route: "reverseMovement", params: { id: line.id }, body: { id, ...values } },
        section,
        awaitResponse: true,
      });
      showToast(t(`reversal.${mode}.success`));
      onClose();
    } catch (error) {
      setError("root", { message: getErrorMessage(error) });
    }
  });

  return (
    <ConfirmDialog
      visible
      title={`${formatQuantity(line.qty)} ${describeProducts([line.productId])}`}
      description={t("reversal.description")}
      confirmLabel={t(`reversal.${mode}.confirm`)}
      dirty={formState.isDirty}
      busy={formState.isSubmitting}
      error={formState.errors.root?.message}
      onConfirm={submitReversal}
      onClose={onClose}
    >
      <SegmentedControl
        label={t("reversal.mode")}
        options={MODES.map((value) => ({ value, label: t(`reversal.${value}.option`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === "correct" && (
        <FormNumberField control={control} name="qty" label={t("reversal.quantity")} />
      )}
      <FormTextField control={control} name="note" label={t("note")} hint={t("noteHint")} />
    </ConfirmDialog>
  );
}
