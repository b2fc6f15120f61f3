import { useCallback, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { FlatList, PixelRatio, View, type FlatListProps, type ListRenderItem } from "react-native";

import { Spinner } from "../display/Spinner";
import { joinClasses } from "../joinClasses";
import { KEYBOARD_SCROLL_PROPS } from "./keyboardScrollProps";

const ROWS_PER_BATCH = 12;
/** The number of viewport heights that stay mounted. */
const WINDOW_SIZE = 5;

type ForwardedListProps<Item> = Pick<
  FlatListProps<Item>,
  | "extraData"
  | "initialNumToRender"
  | "onEndReached"
  | "onRefresh"
  | "refreshing"
  | "testID"
  | "windowSize"
>;

interface CardListProps<Item> extends ForwardedListProps<Item> {
  data: readonly Item[];
  renderItem: ListRenderItem<Item>;
  keyExtractor: (item: Item, index: number) => string;
  /** Scrolls with the rows, above the card. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown instead of the card when `data` is empty: an empty, loading or error state. */
  empty?: ReactElement;
  /** Shows a spinner below the rows while the next page loads. */
  loadingMore?: boolean;
  /** A fixed row height at 100% text size, which skips measuring each row. */
  rowHeight?: number;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualized list drawn as one bordered card. Its `Screen` needs `scroll={false}`. */
export function CardList<Item>({
  data,
  renderItem,
  header,
  footer,
  empty,
  loadingMore,
  rowHeight,
  ...listProps
}: CardListProps<Item>): ReactElement {
  const [headerHeight, setHeaderHeight] = useState(0);
  const lastIndex = data.length - 1;
  const scaledRowHeight =
    rowHeight && Math.ceil(rowHeight * Math.max(1, PixelRatio.getFontScale()));

  const renderRow = useCallback<ListRenderItem<Item>>(
    (row) => (
      <View
        className={joinClasses(
          "justify-center overflow-hidden border-x border-b border-border",
          row.index === 0 && "rounded-t-card border-t",
          row.index === lastIndex && "rounded-b-card",
        )}
        style={{ height: scaledRowHeight }}
      >
        {renderItem(row)}
      </View>
    ),
    [lastIndex, renderItem, scaledRowHeight],
  );

  const getItemLayout: FlatListProps<Item>["getItemLayout"] = scaledRowHeight
    ? (_data, index) => ({
        index,
        length: scaledRowHeight,
        offset: headerHeight + index * scaledRowHeight,
      })
    : undefined;

  const listHeader = header ? (
    <View
      className="gap-2.5 pb-2.5"
      onLayout={getItemLayout && ((event) => setHeaderHeight(event.nativeEvent.layout.height))}
    >
      {header}
    </View>
  ) : null;

  const listFooter = (
    <View className="gap-2.5 py-2.5">
      {loadingMore && <Spinner />}
      {footer}
    </View>
  );

  return (
    <FlatList
      data={data}
      renderItem={renderRow}
      getItemLayout={getItemLayout}
      ListHeaderComponent={listHeader}
      ListFooterComponent={listFooter}
      ListEmptyComponent={empty && <View>{empty}</View>}
      initialNumToRender={ROWS_PER_BATCH}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={WINDOW_SIZE}
      onEndReachedThreshold={1}
      {...KEYBOARD_SCROLL_PROPS}
      {...listProps}
    />
  );
}
