import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { NoteFormatters } from "@/services/count/lineNotes";

import { useFormat } from "../useFormat";

export function useNoteFormatters(): NoteFormatters {
  const { t } = useTranslation("count");
  const { formatQuantity, formatMoney } = useFormat();
  return useMemo(() => ({ t, formatQuantity, formatMoney }), [formatMoney, formatQuantity, t]);
}
