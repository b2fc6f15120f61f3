import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { joinClasses } from "../joinClasses";
import { KeyboardAvoidingArea } from "./KeyboardAvoidingArea";
import { KEYBOARD_SCROLL_PROPS } from "./keyboardScrollProps";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

const COLUMN_CLASSES = {
  narrow: "w-full max-w-md self-center",
  regular: "w-full max-w-3xl self-center",
  wide: "w-full max-w-7xl self-center",
};

interface ScreenProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** Pass false when the body contains its own list, such as a `CardList`. */
  scroll?: boolean;
  /** Pass false to remove the body's side gutters and the gap between its children. */
  padded?: boolean;
  /** The maximum width of the content in a wide window. */
  width?: keyof typeof COLUMN_CLASSES;
  /** Full-width content that scrolls with the body and applies the top inset itself. */
  banner?: ReactNode;
  /** Stays below the body and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  testID?: string;
}

export function Screen({
  children,
  title,
  scroll = true,
  padded = true,
  width = "regular",
  banner,
  footer,
  scrollRef,
  testID,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const columnClass = COLUMN_CLASSES[width];

  const body = (
    <>
      {banner}
      <View
        className={joinClasses(
          columnClass,
          padded && "gap-2.5 px-gutter",
          padded && title === undefined && "pt-gutter",
          scroll ? "grow pb-gutter" : "flex-1",
        )}
      >
        {children}
      </View>
    </>
  );

  return (
    <KeyboardAvoidingArea testID={testID}>
      <View className={columnClass} style={{ paddingTop: banner ? 0 : insets.top }}>
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
      </View>
      {scroll ? (
        <ScrollView ref={scrollRef} {...KEYBOARD_SCROLL_PROPS} contentContainerClassName="grow">
          {body}
        </ScrollView>
      ) : (
        body
      )}
      {footer ? (
        <View className={joinClasses(columnClass, "gap-2 px-gutter pb-gutter pt-2")}>{footer}</View>
      ) : null}
    </KeyboardAvoidingArea>
  );
}
