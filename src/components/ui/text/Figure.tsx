import { useState, type ReactElement } from "react";
import { PixelRatio, View, type LayoutChangeEvent } from "react-native";

import { joinClasses } from "../joinClasses";
import type { TextTone } from "../tones";
import { estimateWidthInEms } from "./estimateWidthInEms";
import { Text, type TextAlign } from "./Text";

const FONT_SIZES = { sm: 17, md: 22, lg: 30, xl: 40, xxl: 60 };
const LINE_HEIGHT_RATIO = 1.22;
const MARGIN_CLASSES: Record<TextAlign, string> = { left: "", center: "mx-auto", right: "ml-auto" };

interface FigureProps {
  /** The number, already formatted. */
  value: string;
  size?: keyof typeof FONT_SIZES;
  tone?: TextTone;
  align?: TextAlign;
  testID?: string;
}

/** A large number on one line. Its font shrinks when the parent is too narrow for it. */
export function Figure({
  value,
  size = "md",
  tone,
  align = "left",
  testID,
}: FigureProps): ReactElement {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const widthInEms = estimateWidthInEms(value);
  const preferredFontSize = FONT_SIZES[size] * PixelRatio.getFontScale();
  const preferredWidth = Math.ceil(widthInEms * preferredFontSize);
  const fontSize = Math.min(preferredFontSize, Math.floor(availableWidth / widthInEms));

  function handleLayout(event: LayoutChangeEvent): void {
    const width = Math.round(event.nativeEvent.layout.width);
    // A hidden screen reports a width of 0.
    const isConstrained = width > 0 && width < preferredWidth;
    setAvailableWidth(isConstrained ? width : Infinity);
  }

  return (
    <View
      // The key forces a layout event whenever preferredWidth changes.
      key={preferredWidth}
      className={joinClasses("max-w-full shrink", MARGIN_CLASSES[align])}
      style={{ width: preferredWidth }}
      onLayout={handleLayout}
    >
      <Text
        weight="bold"
        tone={tone}
        align={align}
        tabular
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.ceil(preferredFontSize * LINE_HEIGHT_RATIO) }}
        testID={testID}
      >
        {value}
      </Text>
    </View>
  );
}
