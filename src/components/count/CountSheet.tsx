import type { Product } from "@fournil/domain";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "@/components/ui";
import type { SheetRules } from "@/services/count/sheet";
import type { SheetDraft } from "@/services/count/sheetDraft";

import { CursorInitializer } from "./sheet/CursorInitializer";
import { InputPanel } from "./sheet/InputPanel";
import type { ZeroKey } from "./sheet/Keypad";
import { LineList } from "./sheet/LineList";
import { ProductSearch } from "./sheet/ProductSearch";
import { SheetFooter } from "./sheet/SheetFooter";
import { SheetHeader } from "./sheet/SheetHeader";
import { SheetProgress } from "./sheet/SheetProgress";
import { StaleDraftNotice } from "./sheet/StaleDraftNotice";
import { useHardwareKeyboard } from "./sheet/useHardwareKeyboard";
import { useSheet } from "./sheet/useSheet";
import { useSheetCommands, type SheetCommandOptions } from "./sheet/useSheetCommands";

export interface CountSheetProps extends SheetRules, SheetCommandOptions {
  draft: SheetDraft;
  title: string;
  subtitle?: string;
  /** Appends the draft's age, or that it is saved, to `subtitle`. Defaults to true. */
  showsDraftStatus?: boolean;
  onBack: () => void;
  /** Fixed content between the title and the progress. */
  header?: ReactNode;
  /** The label of the row that lists `foldedProducts`. Defaults to "14 other products". */
  foldedLabel?: string;
  finishLabel: string;
  zeroKey: ZeroKey;
  /** Gives each counted line a "Sold one" button. */
  allowsSales?: boolean;
}

/** A whole screen for entering a quantity per product. Memoize the props of `SheetRules`. */
export function CountSheet(props: CountSheetProps): ReactElement {
  const { draft, title, subtitle, onBack, header, foldedLabel, finishLabel, zeroKey } = props;
  const containerRef = useRef<View>(null);
  const [isSearching, setIsSearching] = useState(false);
  const { sheet, isUnfolded, toggleFolding } = useSheet(draft, props);
  const commands = useSheetCommands(sheet, props);
  useHardwareKeyboard(containerRef, commands);

  function selectSearchResult(product: Product): void {
    draft.moveCursor(product.id, { returnId: draft.state.cursorId });
    setIsSearching(false);
  }

  return (
    <Screen scroll={false} padded={false}>
      <CursorInitializer sheet={sheet} />
      {isSearching ? (
        <ProductSearch
          sheet={sheet}
          onSelect={selectSearchResult}
          onClose={() => setIsSearching(false)}
        />
      ) : (
        <View ref={containerRef} className="flex-1" testID="count-sheet">
          <SheetHeader
            draft={draft}
            title={title}
            subtitle={subtitle}
            showsDraftStatus={props.showsDraftStatus ?? true}
            onBack={onBack}
            onSearch={() => setIsSearching(true)}
          />
          <View className="gap-1.5 px-gutter">
            {header}
            <StaleDraftNotice draft={draft} />
            <SheetProgress
              sheet={sheet}
              finishLabel={finishLabel}
              onFinish={commands.finishSheet}
            />
          </View>
          <LineList
            sheet={sheet}
            allowsSales={props.allowsSales ?? false}
            footer={
              <SheetFooter
                sheet={sheet}
                foldedLabel={foldedLabel}
                isUnfolded={isUnfolded}
                onToggleFolding={toggleFolding}
              />
            }
          />
          <InputPanel
            sheet={sheet}
            commands={commands}
            zeroKey={zeroKey}
            finishLabel={finishLabel}
          />
        </View>
      )}
    </Screen>
  );
}
