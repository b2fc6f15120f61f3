import type { DisputeView, SessionDetail } from "@fournil/domain";
import { reviewContracts } from "@fournil/domain/schemas";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useProductLabels } from "@/components/movements/useProductLabels";
import { FormNumberField, FormTextField } from "@/components/ui";
import { createId, useApiMutation } from "@/hooks/api";
import { useZodForm } from "@/hooks/useZodForm";

import { createSuccessHandler } from "../createSuccessHandler";
import { MutationDialog } from "../MutationDialog";
import { useDisputeLabels } from "./useDisputeLabels";

const formSchema = reviewContracts.correctCount.body.pick({ qty: true, note: true });

interface BothCountsDialogProps {
  session: SessionDetail;
  dispute: DisputeView;
  onClose: () => void;
}

/** Replaces both counts of `dispute` with one quantity, which resolves it. */
export function BothCountsDialog({
  session,
  dispute,
  onClose,
}: BothCountsDialogProps): ReactElement {
  const { t } = useTranslation(["review", "clerk"]);
  const { describeProducts } = useProductLabels();
  const { values } = useDisputeLabels(dispute);
  const mutation = useApiMutation("correctCount");
  const [id] = useState(createId);
  const { control, handleSubmit, formState } = useZodForm(formSchema, {
    defaultValues: { qty: undefined, note: "" },
  });
  const { productId } = dispute;
  const kind = dispute.sessionId === session.id ? "incoming" : "outgoing";

  const submitCorrection = handleSubmit(({ qty, note }) =>
    mutation.mutate(
      {
        params: { id: session.id },
        body: { id, productId, kind, qty, note, includeNeighbour: true },
      },
      createSuccessHandler(t("correction.success"), onClose),
    ),
  );

  return (
    <MutationDialog
      title={t("bothWrong.title")}
      description={t("bothWrong.description", {
        ...values,
        product: describeProducts([productId]),
      })}
      confirmLabel={t("correction.confirm")}
      dirty={formState.isDirty}
      mutation={mutation}
      onConfirm={submitCorrection}
      onClose={onClose}
    >
      <FormNumberField control={control} name="qty" label={t(`correction.${kind}.label`)} />
      <FormTextField
        control={control}
        name="note"
        label={t("clerk:note")}
        hint={t("clerk:noteHint")}
      />
    </MutationDialog>
  );
}
