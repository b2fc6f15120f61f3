import type { SessionDetail } from "@fournil/domain";
import Hourglass from "lucide-react-native/icons/hourglass";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

/** What could still change an ended session's figures. Neither reason prevents closing it. */
export function WaitReasons({ session }: { session: SessionDetail }): ReactElement | null {
  const { t } = useTranslation("review");
  const { getStaffName } = useShop();
  const { formatQuantity } = useFormat();
  const { state, uncheckedQty, unsyncedUserIds } = session;
  if (state === "open" || state === "closed") return null;

  return (
    <>
      {uncheckedQty > 0 && (
        <Notice icon={Hourglass}>
          {t("wait.uncheckedStock", { count: uncheckedQty, qty: formatQuantity(uncheckedQty) })}
        </Notice>
      )}
      {unsyncedUserIds.map((userId) => (
        <Notice key={userId} icon={WifiOff}>
          {t("wait.unsyncedDevice", { name: getStaffName(userId) })}
        </Notice>
      ))}
    </>
  );
}
