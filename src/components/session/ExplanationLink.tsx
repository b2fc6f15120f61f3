import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, RowGroup } from "@/components/ui";

export function ExplanationLink({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation("session");
  return (
    <RowGroup>
      <ListRow title={t("explanation.title")} onPress={onPress} />
    </RowGroup>
  );
}
