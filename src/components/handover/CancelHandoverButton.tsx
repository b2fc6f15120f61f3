import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, ConfirmDialog, showToast } from "@/components/ui";
import { useApiMutation } from "@/hooks/api";
import { useErrorMessage } from "@/hooks/useErrorMessage";

interface CancelHandoverButtonProps {
  handoverId: string;
  onCancelled?: () => void;
}

/** For the signer of a waiting handover, or an administrator. */
export function CancelHandoverButton({
  handoverId,
  onCancelled,
}: CancelHandoverButtonProps): ReactElement {
  const { t } = useTranslation("handover");
  const getErrorMessage = useErrorMessage();
  const cancellation = useApiMutation("cancelHandover");
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    setIsConfirming(false);
    cancellation.reset();
  }

  function handleSuccess(): void {
    closeDialog();
    showToast(t("cancel.done"));
    onCancelled?.();
  }

  return (
    <>
      <Button label={t("cancel.action")} variant="outline" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        visible={isConfirming}
        title={t("cancel.title")}
        description={t("cancel.description")}
        confirmLabel={t("cancel.confirm")}
        cancelLabel={t("cancel.keep")}
        confirmVariant="danger"
        busy={cancellation.isPending}
        error={cancellation.error ? getErrorMessage(cancellation.error) : undefined}
        onConfirm={() =>
          cancellation.mutate({ params: { id: handoverId } }, { onSuccess: handleSuccess })
        }
        onClose={closeDialog}
      />
    </>
  );
}
