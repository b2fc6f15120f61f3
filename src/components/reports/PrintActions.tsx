import Printer from "lucide-react-native/icons/printer";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, showToast } from "@/components/ui";
import { getServerNow, useShop } from "@/hooks/api";
import { useDocumentAction, type DocumentAction } from "@/hooks/useDocumentAction";
import { useFormat } from "@/hooks/useFormat";
import { useLanguage } from "@/locales";
import { CAN_SHARE_DOCUMENTS, renderPage, type PageOptions } from "@/services/print";

export type PrintedContent = Pick<PageOptions, "title" | "subtitle" | "body">;

interface PrintActionsProps {
  renderContent: () => PrintedContent;
}

/** Prints an A4 document, or on a phone shares it as a PDF file. */
export function PrintActions({ renderContent }: PrintActionsProps): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  const { formatDayAndTime } = useFormat();
  const language = useLanguage();
  const { businessName } = useShop().settings;
  const { runningAction, runAction } = useDocumentAction(() =>
    showToast(t("print.failed"), "error"),
  );

  async function handleAction(action: DocumentAction): Promise<void> {
    const content = renderContent();
    const footer = t("print.issuedAt", { time: formatDayAndTime(getServerNow(), "date") });
    const page = renderPage({ ...content, format: "a4", language, businessName, footer });
    await runAction(action, page, content.title);
  }

  return (
    <View className="flex-row gap-2">
      {CAN_SHARE_DOCUMENTS && (
        <Button
          label={t("common:share")}
          icon={Share2}
          variant="outline"
          loading={runningAction === "share"}
          onPress={() => handleAction("share")}
          className="flex-1"
        />
      )}
      <Button
        label={t("common:print")}
        icon={Printer}
        loading={runningAction === "print"}
        onPress={() => handleAction("print")}
        className="flex-1"
      />
    </View>
  );
}
