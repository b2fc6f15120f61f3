import type { Section } from "@fournil/domain";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import ChartColumn from "lucide-react-native/icons/chart-column";
import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Download from "lucide-react-native/icons/download";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  getMonth,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  SectionHeading,
  showToast,
} from "@/components/ui";
import { useIsOnline, useToday } from "@/hooks/api";
import { useWorkbookExport } from "@/hooks/api/useReports";
import { useErrorMessage } from "@/hooks/useErrorMessage";
import { useLanguage } from "@/locales";

import { PeriodFilter } from "./filters/PeriodFilter";
import { SectionFilter } from "./filters/SectionFilter";
import { usePeriod } from "./filters/usePeriod";

const SHEETS = [
  { name: "sessions", icon: ClipboardCheck },
  { name: "movements", icon: ArrowDownUp },
  { name: "dailySales", icon: ChartColumn },
] as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation("reports");
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const today = useToday();
  const selection = usePeriod({ kind: "month", month: getMonth(today) });
  const [section, setSection] = useState<Section>();
  const { mutate, isPending, error } = useWorkbookExport();

  function exportWorkbook(): void {
    mutate(
      { ...selection.range, section, language },
      { onSuccess: () => showToast(t("export.done")) },
    );
  }

  const footer = (
    <>
      {error && (
        <Notice tone="danger" lead={t("export.failed")}>
          {getErrorMessage(error)}
        </Notice>
      )}
      {isPending && <Notice>{t("export.pending")}</Notice>}
      <Button
        label={t("export.action")}
        icon={Download}
        loading={isPending}
        disabledReason={isOnline ? undefined : t("export.offline")}
        onPress={exportWorkbook}
      />
    </>
  );

  return (
    <Screen title={t("export.title")} subtitle={selection.rangeLabel} back footer={footer}>
      <PeriodFilter selection={selection} />
      <SectionFilter value={section} onChange={setSection} />
      <SectionHeading title={t("export.contents")} />
      <RowGroup>
        {SHEETS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`export.${name}.title`)}
            subtitle={t(`export.${name}.description`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
