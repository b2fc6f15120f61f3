import type { SessionDetail } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";

import { WaitReasons } from "./WaitReasons";

/** What the administrator should know just before closing `session`. */
export function ClosingNotices({ session }: { session: SessionDetail }): ReactElement {
  const { t } = useTranslation("review");
  const count = session.refusedEntries.filter((entry) => !entry.dismissedAt).length;
  return (
    <>
      {count > 0 && <Notice tone="warning">{t("close.refusedEntries", { count })}</Notice>}
      <WaitReasons session={session} />
    </>
  );
}
