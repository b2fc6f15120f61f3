import Printer from "lucide-react-native/icons/printer";
import Share2 from "lucide-react-native/icons/share-2";
import { useState, type ReactElement } from "react";

import { Button, Dialog, showToast } from "@/components/ui";
import { getServerNow, useShop } from "@/hooks/api";
import { useDocumentAction, type DocumentAction } from "@/hooks/useDocumentAction";
import { useLanguage } from "@/locales";
import { CAN_SHARE_DOCUMENTS, renderPage, type SafeHtml } from "@/services/print";

import { renderSlipBody, type SlipSession } from "./renderSlip";
import { useSessionPeriod } from "./useSessionPeriod";
import { useSessionFormatters } from "./useSessionFormatters";

/** A phone offers printing and sharing. A browser's print dialog has both, so it opens at once. */
export function SlipButton({ session }: { session: SlipSession }): ReactElement {
  const formatters = useSessionFormatters();
  const { t, formatDay, formatDayAndTime } = formatters;
  const formatPeriod = useSessionPeriod();
  const language = useLanguage();
  const { businessName } = useShop().settings;
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { runningAction, runAction } = useDocumentAction(() =>
    showToast(t("slip.failed"), "error"),
  );

  function renderSlip(): SafeHtml {
    const sectionName = t(`common:sections.${session.section}`);
    return renderPage({
      format: "slip",
      language,
      businessName,
      title: t("slip.title"),
      subtitle: `${sectionName} · ${formatDay(session.openedAt, "date")} · ${formatPeriod(session)}`,
      body: renderSlipBody(formatters, session),
      footer: t("slip.issuedAt", { time: formatDayAndTime(getServerNow(), "date") }),
    });
  }

  async function handleAction(action: DocumentAction): Promise<void> {
    await runAction(action, renderSlip(), t("slip.title"));
    setIsDialogVisible(false);
  }

  return (
    <>
      <Button
        label={t("slip.action")}
        icon={Printer}
        variant="outline"
        onPress={() => (CAN_SHARE_DOCUMENTS ? setIsDialogVisible(true) : handleAction("print"))}
      />
      <Dialog
        visible={isDialogVisible}
        title={t("slip.title")}
        onClose={() => setIsDialogVisible(false)}
      >
        <Button
          label={t("common:print")}
          icon={Printer}
          variant="outline"
          loading={runningAction === "print"}
          onPress={() => handleAction("print")}
        />
        <Button
          label={t("common:share")}
          icon={Share2}
          variant="outline"
          loading={runningAction === "share"}
          onPress={() => handleAction("share")}
        />
      </Dialog>
    </>
  );
}
