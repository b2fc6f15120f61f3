import type { ReactElement } from "react";
import { Image, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";

import { colors } from "@/theme";

import { joinClasses } from "../joinClasses";
import { Text } from "../text/Text";

const WAVE_PATH = "M0 0H390V4C362 30 330 40 296 38C246 35 196 6 140 24C92 40 52 56 0 34Z";
const WAVE_HEIGHT = 48;
const STACKED_LOGO_MIN_WINDOW_HEIGHT = 760;

export const APP_NAME = "Fournil";

/** The white ear of wheat, for a dark or accent background. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={require("../../../assets/mark.png")}
      style={{ width: size, height: size }}
      aria-hidden
    />
  );
}

/** The logo above a wave, for `Screen`'s `banner`. It is always compact in a short window. */
export function BrandHeader({ compact = false }: { compact?: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isCompact = compact || height < STACKED_LOGO_MIN_WINDOW_HEIGHT;

  return (
    <View>
      <View className="-mb-px bg-accent" style={{ paddingTop: insets.top }}>
        <View
          className={joinClasses(
            "items-center justify-center",
            isCompact ? "flex-row gap-2 pb-1 pt-6" : "pb-12 pt-11",
          )}
        >
          <BrandMark size={isCompact ? 40 : 60} />
          <Text variant="display" tone="inverse">
            {APP_NAME}
          </Text>
        </View>
      </View>
      <Svg
        width="100%"
        height={WAVE_HEIGHT}
        viewBox={`0 0 390 ${WAVE_HEIGHT}`}
        preserveAspectRatio="none"
        aria-hidden
      >
        <Path d={WAVE_PATH} fill={colors.accent} />
      </Svg>
    </View>
  );
}
