import type { Dashboard } from "@fournil/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useReportFormatters } from "@/components/reports/useReportFormatters";
import { Badge, BadgeRow, Card, RowGroup, SectionHeading, Text } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { joinDetails } from "@/utils/joinDetails";

type SellerTotals = Dashboard["sellers"][number];

interface SellerListProps {
  sellers: SellerTotals[];
  onPress: (sellerId: string) => void;
}

function ShortfallBadge({ seller }: { seller: SellerTotals }): ReactElement {
  const { t, formatAmount, formatPercent } = useReportFormatters();
  if (!seller.hasEndedSession) return <Badge label={t("result.onDuty")} tone="accent" />;
  if (seller.shortfall === 0) return <Badge label={t("result.noShortfall")} tone="good" />;

  const shortfall = t("result.shortfall", { amount: formatAmount(seller.shortfall) });
  return (
    <Badge label={joinDetails(shortfall, formatPercent(seller.shortfallRate))} tone="danger" />
  );
}

function SellerRow({
  seller,
  onPress,
}: {
  seller: SellerTotals;
  onPress: () => void;
}): ReactElement {
  const { t, formatAmount, getStaffName } = useReportFormatters();
  const section = useShop().staff.find(({ id }) => id === seller.sellerId)?.section;

  return (
    <BadgeRow
      title={getStaffName(seller.sellerId)}
      subtitle={joinDetails(
        section && t(`common:sections.${section}`),
        t("result.sold", { amount: formatAmount(seller.soldValue) }),
        seller.excused > 0 && t("result.excused", { amount: formatAmount(seller.excused) }),
        seller.surplus > 0 && t("result.surplus", { amount: formatAmount(seller.surplus) }),
      )}
      badge={<ShortfallBadge seller={seller} />}
      onPress={onPress}
      testID="dashboard-seller"
    />
  );
}

export function SellerList({ sellers, onPress }: SellerListProps): ReactElement {
  const { t } = useTranslation(["dashboard", "common"]);
  const { currencyLabel } = useReportFormatters();

  return (
    <>
      <SectionHeading
        title={t("sellers.title")}
        detail={t("common:inCurrency", { currencyLabel })}
      />
      {sellers.length === 0 ? (
        <Card>
          <Text variant="label" tone="muted">
            {t("sellers.empty")}
          </Text>
        </Card>
      ) : (
        <RowGroup>
          {sellers.map((seller) => (
            <SellerRow
              key={seller.sellerId}
              seller={seller}
              onPress={() => onPress(seller.sellerId)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
