import Wifi from "lucide-react-native/icons/wifi";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui";
import { useIsOnline } from "@/hooks/api";

export function LiveBadge(): ReactElement {
  const { t } = useTranslation("offline");
  const isOnline = useIsOnline();
  return isOnline ? (
    <Badge label={t("live")} tone="good" icon={Wifi} />
  ) : (
    <Badge label={t("offline")} icon={WifiOff} />
  );
}
