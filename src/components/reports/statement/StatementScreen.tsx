import { router, useLocalSearchParams } from "expo-router";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, getMonth, MonthNavigator, Screen, SelectField } from "@/components/ui";
import { useToday } from "@/hooks/api";

import { SellerStatement } from "./SellerStatement";
import { useStatementSellers } from "./useStatementSellers";

export function StatementScreen(): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  const today = useToday();
  const { sellerId } = useLocalSearchParams<{ sellerId?: string }>();
  const [month, setMonth] = useState(getMonth(today));
  const sellers = useStatementSellers(month, sellerId);
  const seller = sellers.find(({ id }) => id === sellerId) ?? sellers[0];

  if (!seller) {
    return (
      <Screen title={t("statement.title")} back>
        <EmptyState
          icon={Users}
          title={t("statement.noSellers")}
          action={{
            label: t("statement.addSeller"),
            onPress: () => router.dismissTo("/admin/users"),
          }}
        />
      </Screen>
    );
  }

  const filters = (
    <View className="gap-1">
      <SelectField
        label={t("common:roles.seller")}
        hideLabel
        options={sellers.map(({ id, name }) => ({ value: id, label: name }))}
        value={seller.id}
        onChange={(id) => router.setParams({ sellerId: id })}
      />
      <MonthNavigator month={month} maxDay={today} onChange={setMonth} />
    </View>
  );

  return <SellerStatement seller={seller} month={month} filters={filters} />;
}
