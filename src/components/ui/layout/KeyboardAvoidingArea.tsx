import { useRef, useState, type ReactElement } from "react";
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** Fills its parent, and keeps its children above the keyboard and the bottom safe-area inset. */
export function KeyboardAvoidingArea({
  children,
  testID,
}: Pick<ViewProps, "children" | "testID">): ReactElement {
  const insets = useSafeAreaInsets();
  const containerRef = useRef<View>(null);
  // KeyboardAvoidingView assumes that its parent starts at the top of the window, which is false
  // below a banner.
  const [topOffset, setTopOffset] = useState(0);

  function measureTopOffset(): void {
    containerRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTopOffset(pageY));
  }

  return (
    <View
      ref={containerRef}
      testID={testID}
      onLayout={measureTopOffset}
      className="flex-1 bg-white"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
