import { SECTIONS, type Section } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/ui";

interface SectionFilterProps {
  /** Undefined selects both sections. */
  value: Section | undefined;
  onChange: (section: Section | undefined) => void;
}

export function SectionFilter({ value, onChange }: SectionFilterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SegmentedControl<Section | "all">
      label={t("section")}
      options={[
        { value: "all", label: t("all") },
        ...SECTIONS.map((section) => ({ value: section, label: t(`sections.${section}`) })),
      ]}
      value={value ?? "all"}
      onChange={(option) => onChange(option === "all" ? undefined : option)}
    />
  );
}
