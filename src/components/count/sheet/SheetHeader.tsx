import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, ScreenHeader } from "@/components/ui";
import { useDraftAge } from "@/hooks/count/useDraftAge";
import type { SheetDraft } from "@/services/count/sheetDraft";
import { joinDetails } from "@/utils/joinDetails";

interface SheetHeaderProps {
  draft: SheetDraft;
  title: string;
  subtitle?: string;
  showsDraftStatus: boolean;
  onBack: () => void;
  onSearch: () => void;
}

export function SheetHeader({
  draft,
  title,
  subtitle,
  showsDraftStatus,
  onBack,
  onSearch,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation("count");
  const age = useDraftAge(draft, "startedAt", 1);
  const draftStatus = age ? t("sheet.startedAgo", { age }) : t("sheet.saved");

  return (
    <ScreenHeader
      title={title}
      subtitle={joinDetails(subtitle, showsDraftStatus && draftStatus)}
      onBack={onBack}
      right={
        <IconButton icon={Search} label={t("search.open")} onPress={onSearch} className="-mx-2" />
      }
    />
  );
}
