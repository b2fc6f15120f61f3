import { LIMITS, type WaitingDelivery } from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog, NumberField } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";

interface DeliveryQueryDialogProps {
  delivery: WaitingDelivery;
  onSubmit: (claimedQty: number) => void;
  onClose: () => void;
}

export function DeliveryQueryDialog({
  delivery,
  onSubmit,
  onClose,
}: DeliveryQueryDialogProps): ReactElement {
  const { t } = useTranslation("count");
  const { formatQuantity } = useFormat();
  const [qty, setQty] = useState<number | null>(null);
  const [error, setError] = useState<string>();

  function submitQty(): void {
    if (qty === null) return setError(t("query.required"));
    if (qty > LIMITS.quantity) {
      return setError(t("sheet.tooLarge", { limit: formatQuantity(LIMITS.quantity) }));
    }
    onSubmit(qty);
  }

  return (
    <ConfirmDialog
      visible
      title={t("query.title")}
      description={t("query.description", {
        qty: formatQuantity(delivery.bookedQty),
        product: delivery.product.name,
      })}
      onConfirm={submitQty}
      onClose={onClose}
    >
      <NumberField
        label={t("query.field")}
        value={qty}
        onChange={setQty}
        error={error}
        onSubmitEditing={submitQty}
        autoFocus
      />
    </ConfirmDialog>
  );
}
