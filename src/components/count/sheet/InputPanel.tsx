import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Notice } from "@/components/ui";
import { useCursorLineValue } from "@/hooks/count/useDraftValue";
import {
  getCursorLine,
  getLineNote,
  getQtyToConfirm,
  type LineNote,
  type Sheet,
} from "@/services/count/sheet";

import { ConfirmPanel } from "./ConfirmPanel";
import { Keypad, type KeypadProps } from "./Keypad";

function getSuggestion(sheet: Sheet): LineNote["suggestion"] {
  const line = getCursorLine(sheet);
  return line && getLineNote(sheet, line)?.suggestion;
}

function SuggestionNotice({ sheet, commands }: KeypadProps): ReactElement | null {
  const text = useCursorLineValue(sheet.draft, () => getSuggestion(sheet)?.text);
  const suggestion = getSuggestion(sheet);
  if (!suggestion) return null;
  return (
    <Notice
      tone="warning"
      action={{ label: suggestion.label, onPress: () => commands.submitQty(suggestion.qty) }}
    >
      {text}
    </Notice>
  );
}

/** The bottom of a sheet: the keypad, or the question about a colleague's figure. */
export const InputPanel = memo(function InputPanel(props: KeypadProps): ReactElement {
  const { sheet, commands } = props;
  const isConfirming = useCursorLineValue(sheet.draft, () => getQtyToConfirm(sheet) !== null);
  return (
    <View className="gap-2 bg-panel px-gutter py-2">
      <SuggestionNotice {...props} />
      {isConfirming ? (
        <ConfirmPanel sheet={sheet} onConfirm={commands.pressNext} />
      ) : (
        <Keypad {...props} />
      )}
    </View>
  );
});
