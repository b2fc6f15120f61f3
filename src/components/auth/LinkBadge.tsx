import { router } from "expo-router";
import Wifi from "lucide-react-native/icons/wifi";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Badge } from "@/components/ui";
import { useServerStore } from "@/stores/serverStore";

const APPEARANCES = {
  online: { icon: Wifi, tone: "good" },
  connecting: { icon: Wifi, tone: "neutral" },
  offline: { icon: WifiOff, tone: "warning" },
} as const;

/** Shows the link state, and opens Server connect. */
export function LinkBadge(): ReactElement {
  const { t } = useTranslation("auth");
  const linkState = useServerStore((state) => state.linkState);
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate("/connect")}
      className="min-h-touch flex-row items-center active:opacity-60"
    >
      <Badge {...APPEARANCES[linkState]} label={t(`link.${linkState}`)} />
    </Pressable>
  );
}
