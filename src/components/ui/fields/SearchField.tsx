import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../controls/IconButton";
import { TextField, type TextFieldProps } from "./TextField";

interface SearchFieldProps extends Omit<TextFieldProps, "label"> {
  /** The placeholder and accessible name. Defaults to "Search". */
  label?: string;
}

export function SearchField({
  label,
  value,
  onChange,
  ...fieldProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation(["common", "ui"]);
  const name = label ?? t("search");

  return (
    <TextField
      label={name}
      hideLabel
      placeholder={name}
      icon={Search}
      size="sm"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChange={onChange}
      right={
        value !== "" && (
          <IconButton
            icon={X}
            tone="muted"
            label={t("ui:clearSearch")}
            onPress={() => onChange("")}
          />
        )
      }
      {...fieldProps}
    />
  );
}
