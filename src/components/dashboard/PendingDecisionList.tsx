import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, Notice, useIsWideLayout } from "@/components/ui";
import { isLinkError } from "@/hooks/api";
import { usePendingDecisions } from "@/hooks/api/useReports";

import { useDecisionNotices } from "./useDecisionNotices";

/** Covers the whole shop, whatever period and section the dashboard shows. */
export function PendingDecisionList(): ReactElement | null {
  const { t } = useTranslation(["dashboard", "common"]);
  const isWide = useIsWideLayout();
  const { data, error, refetch } = usePendingDecisions();
  const notices = useDecisionNotices(data);

  if (error && !isLinkError(error)) {
    return (
      <Notice tone="warning" action={{ label: t("common:retry"), onPress: refetch }}>
        {t("decisions.failed")}
      </Notice>
    );
  }
  if (notices.length === 0) return null;

  return (
    <Card
      variant="tinted"
      tone="warning"
      padded={false}
      className="flex-row flex-wrap"
      testID="pending-decisions"
    >
      {notices.map(({ id, icon, lead, message, href }) => (
        <View key={id} className={isWide && notices.length > 1 ? "w-1/2" : "w-full"}>
          <Notice tone="warning" icon={icon} lead={lead} onPress={() => router.navigate(href)}>
            {message}
          </Notice>
        </View>
      ))}
    </Card>
  );
}
