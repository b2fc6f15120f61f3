import Printer from "lucide-react-native/icons/printer";
import Share2 from "lucide-react-native/icons/share-2";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, showToast } from "@/components/ui";
import { getServerNow, useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";
import { useLanguage } from "@/locales";
import {
  CAN_SHARE_DOCUMENTS,
  printDocument,
  renderPage,
  shareDocument,
  type PageOptions,
} from "@/services/print";

type PrintAction = "print" | "share";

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
  const [runningAction, setRunningAction] = useState<PrintAction | null>(null);

  async function runAction(action: PrintAction): Promise<void> {
    const content = renderContent();
    const footer = t("print.issuedAt", { time: formatDayAndTime(getServerNow(), "date") });
    const page = renderPage({ ...content, format: "a4", language, businessName, footer });
    setRunningAction(action);
    try {
      if (action === "print") await printDocument(page);
      else await shareDocument(page, content.title);
    } catch {
      showToast(t("print.failed"), "error");
    }
    setRunningAction(null);
  }

  return (
    <View className="flex-row gap-2">
      {CAN_SHARE_DOCUMENTS && (
        <Button
          label={t("common:share")}
          icon={Share2}
          variant="outline"
          loading={runningAction === "share"}
          onPress={() => runAction("share")}
          className="flex-1"
        />
      )}
      <Button
        label={t("common:print")}
        icon={Printer}
        loading={runningAction === "print"}
        onPress={() => runAction("print")}
        className="flex-1"
      />
    </View>
  );
}
