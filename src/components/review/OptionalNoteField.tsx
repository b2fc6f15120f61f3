import { LIMITS } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/ui";

interface OptionalNoteFieldProps {
  value: string;
  onChange: (note: string) => void;
}

export function OptionalNoteField(props: OptionalNoteFieldProps): ReactElement {
  const { t } = useTranslation("review");
  return <TextField label={t("optionalNote")} maxLength={LIMITS.noteLength} {...props} />;
}
