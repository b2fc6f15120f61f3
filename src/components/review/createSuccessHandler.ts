import { showToast } from "@/components/ui";

/** The `mutate` callbacks that confirm a success with `message` and then call `onClose`. */
export function createSuccessHandler(
  message: string,
  onClose: () => void,
): { onSuccess: () => void } {
  return {
    onSuccess: () => {
      showToast(message);
      onClose();
    },
  };
}
