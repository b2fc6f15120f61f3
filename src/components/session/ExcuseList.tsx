import type { Excuse, SessionView } from "@fournil/domain";
import type { ReactElement } from "react";

import { ListRow, RowGroup, SectionHeading, Text } from "@/components/ui";

import { describeAuthorship } from "./describeLine";
import { useSessionFormatters } from "./useSessionFormatters";

interface ExcuseListProps extends Pick<SessionView, "excuses"> {
  onEdit?: (excuse: Excuse) => void;
}

export function ExcuseList({ excuses, onEdit }: ExcuseListProps): ReactElement | null {
  const formatters = useSessionFormatters();
  const { t } = formatters;
  // An entry of 0 only withdraws the excuse that it replaces.
  const grantedExcuses = excuses.filter(({ amount }) => amount > 0);
  if (grantedExcuses.length === 0) return null;

  return (
    <>
      <SectionHeading title={t("result.excused")} />
      <RowGroup testID="excuse-list">
        {grantedExcuses.map((excuse) => (
          <ListRow
            key={excuse.id}
            title={t(`common:excuseReasons.${excuse.reason}`)}
            subtitle={excuse.isVoided ? t("excuseVoided") : describeAuthorship(formatters, excuse)}
            strikethrough={excuse.isVoided}
            onPress={onEdit && !excuse.isVoided ? () => onEdit(excuse) : undefined}
            right={
              <Text weight="semibold" tabular strikethrough={excuse.isVoided}>
                {formatters.formatMoney(excuse.amount)}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
