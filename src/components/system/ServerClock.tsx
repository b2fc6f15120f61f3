import { getShopTime } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, KeyValueRow, Notice, SectionHeading, Text } from "@/components/ui";
import { useClockComparison } from "@/hooks/api/useClockComparison";
import { useFormat } from "@/hooks/useFormat";

import { ClockSkewNotice } from "./ClockSkewNotice";

/** In UTC, so that the commands are right whatever time zone the server's system uses. */
function listClockCommands(timestamp: string): string[] {
  const { day, time } = getShopTime(timestamp, "UTC");
  return ["sudo timedatectl set-ntp false", `sudo timedatectl set-time "${day} ${time} UTC"`];
}

export function ServerClock(): ReactElement {
  const { t } = useTranslation("system");
  const { formatDayAndTime } = useFormat();
  const { serverTime, deviceTime, skew } = useClockComparison();

  return (
    <View className="gap-2.5">
      <SectionHeading title={t("clock.title")} />
      <Card>
        <KeyValueRow label={t("clock.server")} value={formatDayAndTime(serverTime, "date")} />
        <KeyValueRow label={t("clock.device")} value={formatDayAndTime(deviceTime, "date")} />
      </Card>
      {skew ? (
        <>
          <ClockSkewNotice skew={skew} hint={t("clock.consequence")} />
          <Text variant="label">{t("clock.checkDevice")}</Text>
          <Text variant="label">{t("clock.typeCommands")}</Text>
          <Card variant="tinted" className="gap-2.5">
            {listClockCommands(deviceTime).map((command) => (
              <Text key={command} variant="label" weight="semibold" selectable>
                {command}
              </Text>
            ))}
          </Card>
          {skew.direction === "ahead" && <Text variant="label">{t("clock.restartServer")}</Text>}
        </>
      ) : (
        <Notice tone="good">{t("clock.correct")}</Notice>
      )}
    </View>
  );
}
