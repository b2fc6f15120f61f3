import type { ComponentProps, ReactElement } from "react";

import { ConfirmDialog } from "@/components/ui";
import { useErrorMessage } from "@/hooks/useErrorMessage";

interface MutationDialogProps extends Omit<
  ComponentProps<typeof ConfirmDialog>,
  "visible" | "busy" | "error"
> {
  mutation: { isPending: boolean; error: Error | null };
}

/** A dialog that shows the progress and the failure of `mutation`. It is visible while mounted. */
export function MutationDialog({ mutation, ...dialogProps }: MutationDialogProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  return (
    <ConfirmDialog
      visible
      busy={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      {...dialogProps}
    />
  );
}
