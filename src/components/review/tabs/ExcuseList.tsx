import type { Excuse, SessionDetail } from "@fournil/domain";
import HandCoins from "lucide-react-native/icons/hand-coins";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListRow, RowGroup, SectionHeading, Text } from "@/components/ui";
import { useShop } from "@/hooks/api";
import { useFormat } from "@/hooks/useFormat";

import { ExcuseDialog } from "./ExcuseDialog";

export function ExcuseList({ session }: { session: SessionDetail }): ReactElement {
  const { t } = useTranslation(["review", "common"]);
  const { getStaffName } = useShop();
  const { formatMoney } = useFormat();
  const [dialog, setDialog] = useState<{ editedExcuse?: Excuse } | null>(null);
  const isEditable = session.state === "handed_over";
  // An amount of 0 only records a withdrawal, which the voided entry already shows.
  const excuses = session.excuses.filter(({ amount }) => amount > 0);

  return (
    <>
      {excuses.length > 0 && (
        <>
          <SectionHeading
            title={t("figures.excused")}
            detail={formatMoney(session.totals.excused)}
          />
          <RowGroup>
            {excuses.map((excuse) => (
              <ListRow
                key={excuse.id}
                title={t(`common:excuseReasons.${excuse.reason}`)}
                subtitle={[getStaffName(excuse.createdBy), excuse.note].filter(Boolean).join(" · ")}
                strikethrough={excuse.isVoided}
                right={
                  <Text
                    weight="semibold"
                    tone={excuse.isVoided ? "muted" : "ink"}
                    strikethrough={excuse.isVoided}
                    tabular
                  >
                    {formatMoney(excuse.amount)}
                  </Text>
                }
                onPress={
                  isEditable && !excuse.isVoided
                    ? () => setDialog({ editedExcuse: excuse })
                    : undefined
                }
                testID="excuse-row"
              />
            ))}
          </RowGroup>
        </>
      )}
      {isEditable && session.totals.remainingShortfall > 0 && (
        <Button
          label={t("excuse.title")}
          icon={HandCoins}
          variant="outline"
          size="sm"
          onPress={() => setDialog({})}
        />
      )}
      {dialog && <ExcuseDialog session={session} {...dialog} onClose={() => setDialog(null)} />}
    </>
  );
}
