import Columns3 from "lucide-react-native/icons/columns-3";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSectionOptions } from "@/components/admin/useSectionOptions";
import {
  Chip,
  ChipRow,
  Field,
  Notice,
  SegmentedControl,
  SelectField,
  useIsWideLayout,
} from "@/components/ui";

import { ColumnFields, type PreviewProps } from "./ColumnFields";

/** The sheet, columns and default section. Each is shown only when the file requires a choice. */
export function ImportOptions(props: PreviewProps): ReactElement {
  const { preview, options, onOptionsChange } = props;
  const { t } = useTranslation("products");
  const sectionOptions = useSectionOptions();
  const isWide = useIsWideLayout();
  const needsColumns = preview.problems.some(({ code }) => code === "columns_unknown");
  const needsSection = preview.problems.some(({ code }) => code === "section_missing");
  const [isExpanded, setIsExpanded] = useState(needsColumns);

  return (
    <>
      {preview.sheetNames.length > 1 && (
        <SelectField
          label={t("import.sheet")}
          hint={t("import.sheetHint")}
          options={preview.sheetNames.map((label, index) => ({ value: String(index), label }))}
          value={String(options.sheetIndex ?? preview.sheetIndex)}
          onChange={(value) => onOptionsChange({ sheetIndex: Number(value) })}
        />
      )}
      {needsColumns && <Notice tone="warning">{t("import.problems.columns_unknown")}</Notice>}
      {isWide || isExpanded || needsColumns ? (
        <ColumnFields {...props} />
      ) : (
        <ChipRow>
          <Chip
            icon={Columns3}
            label={t("import.selectColumns")}
            onPress={() => setIsExpanded(true)}
          />
        </ChipRow>
      )}
      {(needsSection || options.section) && (
        <Field label={t("import.defaultSection")}>
          <SegmentedControl
            label={t("import.defaultSection")}
            options={sectionOptions}
            value={options.section ?? null}
            onChange={(section) => onOptionsChange({ ...options, section })}
          />
        </Field>
      )}
    </>
  );
}
