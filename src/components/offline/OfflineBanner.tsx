import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, Text } from "@/components/ui";
import { useIsOnline, useOutboxEntries } from "@/hooks/api";
import { isUnsent } from "@/stores/outboxStore";
import { joinDetails } from "@/utils/joinDetails";

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation("offline");
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const entries = useOutboxEntries();
  const pendingCount = entries.filter(isUnsent).length;
  const refusedCount = entries.length - pendingCount;

  const labels = [
    !isOnline && t("offline"),
    (pendingCount > 0 || refusedCount === 0) && t("pendingCount", { count: pendingCount }),
    refusedCount > 0 && t("refusedCount", { count: refusedCount }),
  ];
  const onlineIcon = refusedCount > 0 ? TriangleAlert : Clock;

  return (
    <View
      aria-live="polite"
      className={refusedCount > 0 ? "bg-danger" : "bg-ink"}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <Pressable
        role="button"
        onPress={() => router.navigate("/outbox")}
        className="min-h-touch flex-row items-center gap-2.5 px-3.5 py-1.5 active:opacity-70"
        testID="offline-banner"
      >
        <Icon icon={isOnline ? onlineIcon : WifiOff} tone="inverse" />
        <Text variant="label" weight="semibold" tone="inverse" className="flex-1">
          {joinDetails(...labels)}
        </Text>
        <Icon icon={ChevronRight} size="sm" tone="inverse" />
      </Pressable>
    </View>
  );
}
