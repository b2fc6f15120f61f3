import type { Product } from "@fournil/domain";
import { useCallback, useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions, type ListRenderItem } from "react-native";

import { useFormat } from "@/hooks/useFormat";
import { getRevealOffset } from "@/services/count/scrolling";
import { getCursorIndex, type Sheet } from "@/services/count/sheet";

import { LineRow } from "./LineRow";

/** Fits three lines of text: a long name over its price, or a name over a long note. */
const BASE_ROW_HEIGHT = 60;
const ROWS_PER_BATCH = 9;
/** The number of viewport heights that stay mounted. */
const WINDOW_SIZE = 2;

interface LineListProps {
  sheet: Sheet;
  allowsSales: boolean;
  footer: ReactElement;
}

function getProductId({ id }: Product): string {
  return id;
}

/** The virtualized lines of a sheet, scrolled so that the cursor's line stays in view. */
export function LineList({ sheet, allowsSales, footer }: LineListProps): ReactElement {
  const { t } = useTranslation("count");
  const format = useFormat();
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  const rowHeight = Math.ceil(BASE_ROW_HEIGHT * fontScale);
  const listRef = useRef<FlatList<Product>>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealCursor = useCallback(() => {
    const offset = getRevealOffset(getCursorIndex(sheet), rowHeight, viewportRef.current);
    if (offset === viewportRef.current.offset) return;
    viewportRef.current.offset = offset;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [rowHeight, sheet]);

  useEffect(() => {
    revealCursor();
    return sheet.draft.subscribeToCursorLine(revealCursor);
  }, [revealCursor, sheet]);

  const renderRow = useCallback<ListRenderItem<Product>>(
    ({ item, index }) => (
      <LineRow
        sheet={sheet}
        product={item}
        index={index}
        height={rowHeight}
        fontScale={fontScale}
        allowsSales={allowsSales}
        format={format}
        t={t}
      />
    ),
    [allowsSales, fontScale, format, rowHeight, sheet, t],
  );

  return (
    <FlatList
      ref={listRef}
      data={sheet.lines}
      renderItem={renderRow}
      keyExtractor={getProductId}
      getItemLayout={(_lines, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialNumToRender={ROWS_PER_BATCH}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={WINDOW_SIZE}
      ListFooterComponent={footer}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealCursor();
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      className="flex-1"
      contentContainerClassName="px-gutter"
    />
  );
}
