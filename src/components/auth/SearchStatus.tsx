import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Search from "lucide-react-native/icons/search";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Notice, Text } from "@/components/ui";

import type { SearchState } from "./useServerSearch";

interface SearchStatusProps {
  state: SearchState;
  onRetry: () => void;
}

export function SearchStatus({ state, onRetry }: SearchStatusProps): ReactElement {
  const { t } = useTranslation(["auth", "common"]);

  switch (state.status) {
    case "searching":
      return <Notice icon={Search}>{t("connect.searching")}</Notice>;
    case "found":
      return (
        <Notice tone="good" lead={t("connect.found")}>
          {state.server.businessName ?? t("connect.newShop")}
        </Notice>
      );
    case "not_found":
      return (
        <View className="gap-2">
          <Notice tone="warning" icon={WifiOff} lead={t("connect.notFound")} />
          <Text variant="caption" tone="muted">
            {t("connect.notFoundHint")}
          </Text>
          <Button
            label={t("common:retry")}
            icon={RefreshCw}
            variant="outline"
            size="sm"
            onPress={onRetry}
          />
        </View>
      );
  }
}
