import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "./ConfirmDialog";
import { useBrowserBackInterception } from "./useBrowserBackInterception";

/**
 * Asks for confirmation before a stack screen is removed while `dirty` is true. A blocked
 * navigation resumes when `dirty` becomes false, so `form.reset(); router.back();` asks nothing.
 */
export function DiscardGuard({ dirty }: { dirty: boolean }): ReactElement {
  const { t } = useTranslation("ui");
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isDiscardConfirmed, setIsDiscardConfirmed] = useState(false);
  const isBlocking = dirty && !isDiscardConfirmed;

  usePreventRemove(isBlocking, ({ data }) => setBlockedAction(data.action));
  useBrowserBackInterception(isBlocking);

  useEffect(() => {
    if (blockedAction && !isBlocking) navigation.dispatch(blockedAction);
  }, [blockedAction, isBlocking, navigation]);

  return (
    <ConfirmDialog
      visible={isBlocking && blockedAction !== null}
      title={t("discard.title")}
      description={t("discard.description")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      confirmVariant="danger"
      onConfirm={() => setIsDiscardConfirmed(true)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
