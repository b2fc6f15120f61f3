import { useState } from "react";

import { useLanguage } from "@/locales";
import { NUMBER_SEPARATORS } from "@/utils/formatNumber";

import { formatNumberInput, maskNumberInput, parseNumberInput } from "./numberInput";

const DEFAULT_MAX_DIGITS = 9;

export interface NumberInputOptions {
  /** A non-negative integer of minor units, or null when the field is empty. */
  value: number | null;
  onChange: (value: number | null) => void;
  /** Number of decimals that the user may type. With 2, "12.5" is the value 1250. */
  decimals?: number;
  /** Maximum number of digits before the decimal separator. */
  maxDigits?: number;
}

interface NumberInput {
  text: string;
  changeText: (text: string) => void;
  inputMode: "numeric" | "decimal";
}

export function useNumberInput({
  value,
  onChange,
  decimals = 0,
  maxDigits = DEFAULT_MAX_DIGITS,
}: NumberInputOptions): NumberInput {
  const format = { ...NUMBER_SEPARATORS[useLanguage()], decimals, maxDigits };
  // Preserves partial input such as "12.", which `value` alone cannot represent.
  const [typedText, setTypedText] = useState("");
  const isTypedTextCurrent = parseNumberInput(typedText, format) === value;

  function changeText(text: string): void {
    const maskedText = maskNumberInput(text, format);
    setTypedText(maskedText);
    onChange(parseNumberInput(maskedText, format));
  }

  return {
    text: isTypedTextCurrent ? typedText : formatNumberInput(value, format),
    changeText,
    inputMode: decimals > 0 ? "decimal" : "numeric",
  };
}
