import type { WriteContent } from "@fournil/domain";
import { CONTRACTS } from "@fournil/domain/schemas";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Dialog, DialogActions, FormNumberField, FormTextField, Notice } from "@/components/ui";
import { createId } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useFormat } from "@/hooks/useFormat";
import { useZodForm } from "@/hooks/useZodForm";

export interface QueriedDelivery {
  productName: string;
  bookedQty: number;
  occurredAt: string;
}

interface DeliveryQueryFormProps {
  delivery: QueriedDelivery;
  /** The form closes when this resolves, and shows the error when it rejects. */
  onSubmit: (content: WriteContent<"queryDelivery">) => Promise<void> | void;
  onClose: () => void;
}

export function DeliveryQueryForm({
  delivery: { productName, bookedQty, occurredAt },
  onSubmit,
  onClose,
}: DeliveryQueryFormProps): ReactElement {
  const { t } = useTranslation("seller");
  const { formatQuantity, formatTime } = useFormat();
  const getErrorMessage = useErrorMessage();
  const [id] = useState(createId);

  const schema = CONTRACTS.queryDelivery.body
    .pick({ qty: true, note: true })
    .refine(({ qty }) => qty !== bookedQty, { path: ["qty"], error: t("query.sameQuantity") });
  const { control, handleSubmit, setError, setFocus, formState } = useZodForm(schema);
  const { errors, isSubmitting } = formState;

  const submitForm = handleSubmit(async (values) => {
    try {
      await onSubmit({ ...values, id });
      onClose();
    } catch (error) {
      setError("root", { message: getErrorMessage(error) });
    }
  });

  return (
    <Dialog
      visible
      title={t("query.title")}
      description={t("query.description", {
        quantity: formatQuantity(bookedQty),
        name: productName,
        time: formatTime(occurredAt),
      })}
      onShow={() => setFocus("qty")}
      onClose={onClose}
      footer={
        <DialogActions
          confirmLabel={t("query.send")}
          busy={isSubmitting}
          onConfirm={submitForm}
          onCancel={onClose}
        />
      }
    >
      <FormNumberField control={control} name="qty" label={t("query.quantity")} />
      <FormTextField control={control} name="note" label={t("query.note")} />
      {errors.root && <Notice tone="danger">{errors.root.message}</Notice>}
    </Dialog>
  );
}
