import { SECTIONS, type Section } from "@fournil/domain";
import { useTranslation } from "react-i18next";

import type { Option } from "@/components/ui";

export function useSectionOptions(): Option<Section>[] {
  const { t } = useTranslation();
  return SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }));
}
