import { RETURN_REASONS, type ReturnReason } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SelectField } from "@/components/ui";

interface ReturnReasonFieldProps {
  value: ReturnReason | null;
  onChange: (reason: ReturnReason) => void;
}

export function ReturnReasonField(props: ReturnReasonFieldProps): ReactElement {
  const { t } = useTranslation(["clerk", "common"]);
  return (
    <SelectField
      label={t("form.reason")}
      options={RETURN_REASONS.map((value) => ({
        value,
        label: t(`common:returnReasons.${value}`),
      }))}
      {...props}
    />
  );
}
