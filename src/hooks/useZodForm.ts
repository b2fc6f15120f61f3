import { LIMITS } from "@fournil/domain";
import { PIN_PATTERN } from "@fournil/domain/schemas";
import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import { useForm, type FieldValues, type UseFormProps, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type * as z from "zod";

import { getLanguage } from "@/locales";
import { formatNumber } from "@/utils/formatNumber";

function translateIssue(t: TFunction<"errors">, issue: z.core.$ZodRawIssue): string {
  if (issue.code === "invalid_format" && issue.pattern === String(PIN_PATTERN)) {
    return t("fields.pin", { min: String(LIMITS.minPinLength), max: String(LIMITS.maxPinLength) });
  }
  if (issue.code === "invalid_value") return t("fields.choose");
  if ((issue.input ?? "") === "") return t("fields.required");

  switch (issue.code) {
    case "too_small": {
      const limit = formatNumber(Number(issue.minimum), getLanguage());
      return t(issue.origin === "string" ? "fields.tooShort" : "fields.tooSmall", { limit });
    }
    case "too_big": {
      const limit = formatNumber(Number(issue.maximum), getLanguage());
      return t(issue.origin === "string" ? "fields.tooLong" : "fields.tooBig", { limit });
    }
    case "invalid_type":
      return t(issue.expected === "int" ? "fields.wholeNumber" : "fields.invalid");
    default:
      return t("fields.invalid");
  }
}

/** React Hook Form with `schema`. Issues are translated, unless the schema sets their message. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  options: Omit<UseFormProps<Input, unknown, Output>, "resolver"> = {},
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation("errors");
  return useForm({
    ...options,
    resolver: zodResolver(schema, { error: (issue) => translateIssue(t, issue) }),
  });
}
