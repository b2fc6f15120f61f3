import type { StaffMember } from "@fournil/domain";
import type { ReactElement, ReactNode } from "react";

import { QueryFallback } from "@/components/shell/QueryFallback";
import { CardList, EmptyState, Screen, SectionHeading } from "@/components/ui";
import { useStatement } from "@/hooks/api/useSessions";

import { joinDetails } from "../joinDetails";
import { PrintActions } from "../PrintActions";
import { useReportWording } from "../useReportWording";
import { renderStatement } from "./renderStatement";
import { StatementRow } from "./StatementRow";
import { StatementTotals } from "./StatementTotals";

interface SellerStatementProps {
  seller: StaffMember;
  month: string;
  filters: ReactNode;
}

export function SellerStatement({ seller, month, filters }: SellerStatementProps): ReactElement {
  const wording = useReportWording();
  const { t, formatDay } = wording;
  const query = useStatement(seller.id, month);
  const statement = query.data?.sessions.length ? query.data : null;
  const title = t("statement.title");
  const subtitle = joinDetails(seller.name, formatDay(month, "month"));

  const header = (
    <>
      {filters}
      {statement && (
        <>
          <StatementTotals statement={statement} />
          <SectionHeading
            title={t("statement.sessionCount", { count: statement.sessions.length })}
          />
        </>
      )}
    </>
  );

  const footer = statement && (
    <PrintActions
      renderContent={() => ({ title, subtitle, body: renderStatement(wording, statement) })}
    />
  );

  return (
    <Screen title={title} subtitle={subtitle} back scroll={false} width="wide" footer={footer}>
      <CardList
        data={statement?.sessions ?? []}
        keyExtractor={(session) => session.id}
        renderItem={({ item }) => <StatementRow session={item} />}
        header={header}
        empty={
          query.data ? (
            <EmptyState
              title={t("statement.empty.title")}
              description={t("statement.empty.description")}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </Screen>
  );
}
