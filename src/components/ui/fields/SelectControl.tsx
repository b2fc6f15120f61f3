import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors, fontFamilies, sizes } from "@/theme";

import { OptionPicker, type OptionPickerProps } from "./OptionPicker";

const styles = StyleSheet.create({
  picker: {
    minHeight: sizes.control,
    marginHorizontal: 10,
    backgroundColor: "transparent",
    color: colors.ink,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
  },
});

/** On Android and the web, the picker is a closed field that opens its own list. */
export function SelectControl<Value extends string>(props: OptionPickerProps<Value>): ReactElement {
  return <OptionPicker {...props} style={styles.picker} />;
}
