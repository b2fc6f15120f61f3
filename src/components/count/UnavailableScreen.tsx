import ClipboardX from "lucide-react-native/icons/clipboard-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, navigateBack, Screen } from "@/components/ui";

/** Replaces a count that the section's state does not allow, or no longer allows. */
export function UnavailableScreen({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation(["count", "common"]);
  return (
    <Screen title={t("title")} back>
      <EmptyState
        icon={ClipboardX}
        title={reason}
        description={t("unavailable")}
        action={{ label: t("common:close"), onPress: navigateBack }}
      />
    </Screen>
  );
}
