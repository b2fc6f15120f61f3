import { DomainError, PRICE_LIST_ERROR_FIELDS } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useErrorMessage } from "@/hooks/useErrorMessage";

import { useLimitsText } from "./useLimitsText";

interface FileErrorNoticeProps {
  error: Error;
  onRetry: () => void;
}

export function FileErrorNotice({ error, onRetry }: FileErrorNoticeProps): ReactElement {
  const { t } = useTranslation(["products", "common"]);
  const getErrorMessage = useErrorMessage();
  const limitsText = useLimitsText();

  function describeRefusal({ code, details }: DomainError): string {
    if (code === "too_large") return `${t("import.fileErrors.size")} ${limitsText}`;
    const field = PRICE_LIST_ERROR_FIELDS.find((candidate) => candidate === details.field);
    return field ? t(`import.fileErrors.${field}`) : getErrorMessage(error);
  }

  if (error instanceof DomainError) return <Notice tone="danger">{describeRefusal(error)}</Notice>;
  return (
    <Notice tone="danger" action={{ label: t("common:retry"), onPress: onRetry }}>
      {getErrorMessage(error)}
    </Notice>
  );
}
