import { EXCUSE_REASONS, type Excuse, type SessionDetail } from "@fournil/domain";
import { amountSchema, reviewContracts } from "@fournil/domain/schemas";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormNumberField, FormSelectField, FormTextField } from "@/components/ui";
import { createId, useApiMutation } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";
import { useZodForm } from "@/hooks/useZodForm";

import { createSuccessHandler } from "../createSuccessHandler";
import { MutationDialog } from "../MutationDialog";

const reasonSchema = reviewContracts.excuseShortfall.body.pick({ reason: true, note: true });

interface ExcuseDialogProps {
  session: SessionDetail;
  editedExcuse?: Excuse;
  onClose: () => void;
}

export function ExcuseDialog({ session, editedExcuse, onClose }: ExcuseDialogProps): ReactElement {
  const { t } = useTranslation(["review", "common"]);
  const { formatMoney, currencyDecimals, currencyLabel } = useFormat();
  const mutation = useApiMutation("excuseShortfall");
  const [id] = useState(createId);
  const { shortfall, remainingShortfall } = session.totals;
  const maxAmount = Math.min(shortfall, remainingShortfall + (editedExcuse?.amount ?? 0));
  const limitMessage = t("excuse.limit", { amount: formatMoney(maxAmount) });
  const { control, handleSubmit, formState } = useZodForm(
    reasonSchema.extend({
      amount: amountSchema.min(editedExcuse ? 0 : 1).max(maxAmount, limitMessage),
    }),
    {
      defaultValues: {
        amount: editedExcuse?.amount,
        reason: editedExcuse?.reason,
        note: editedExcuse?.note ?? "",
      },
    },
  );

  const submitExcuse = handleSubmit((values) =>
    mutation.mutate(
      { params: { id: session.id }, body: { ...values, id, replaces: editedExcuse?.id } },
      createSuccessHandler(t("excuse.success"), onClose),
    ),
  );

  return (
    <MutationDialog
      title={t(editedExcuse ? "excuse.editTitle" : "excuse.title")}
      description={t("excuse.description", { amount: formatMoney(shortfall) })}
      confirmLabel={t("common:save")}
      dirty={formState.isDirty}
      mutation={mutation}
      onConfirm={submitExcuse}
      onClose={onClose}
    >
      <FormNumberField
        control={control}
        name="amount"
        label={t("excuse.amount")}
        hint={editedExcuse ? t("excuse.withdrawHint") : undefined}
        decimals={currencyDecimals}
        suffix={currencyLabel}
      />
      <FormSelectField
        control={control}
        name="reason"
        label={t("excuse.reason")}
        options={EXCUSE_REASONS.map((value) => ({
          value,
          label: t(`common:excuseReasons.${value}`),
        }))}
      />
      <FormTextField control={control} name="note" label={t("optionalNote")} />
    </MutationDialog>
  );
}
