import { canHoldSession } from "@fournil/domain";
import User from "lucide-react-native/icons/user";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, ListRow, RowGroup, Screen } from "@/components/ui";
import { useShop } from "@/hooks/api";
import type { ServiceChange } from "@/stores/serviceChangeStore";

interface SellerPickerProps {
  change: ServiceChange;
  onSelect: (sellerId: string) => void;
}

export function SellerPicker({ change, onSelect }: SellerPickerProps): ReactElement {
  const { t } = useTranslation("handover");
  const sellers = useShop().staff.filter(
    (member) => canHoldSession(member, change.section) && member.id !== change.outgoingSellerId,
  );

  return (
    <Screen title={t("picker.title")} subtitle={t("picker.subtitle")} back>
      {sellers.length === 0 ? (
        <EmptyState
          icon={User}
          title={t("picker.emptyTitle")}
          description={t("picker.emptyDescription")}
        />
      ) : (
        <RowGroup>
          {sellers.map(({ id, name }) => (
            <ListRow
              key={id}
              title={name}
              icon={User}
              iconTone="accent"
              onPress={() => onSelect(id)}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
