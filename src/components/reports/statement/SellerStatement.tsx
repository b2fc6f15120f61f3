import type { StaffMember } from "@fournil/domain";
import type { ReactElement, ReactNode } from "react";

import { QueryFallback } from "@/components/shell/QueryFallback";
import {
  CardList,
  EmptyState,
  Screen,
  SectionHeading,
  SplitView,
  useIsWideLayout,
} from "@/components/ui";
import { useStatement } from "@/hooks/api/useSessions";
import { joinDetails } from "@/utils/joinDetails";

import { PrintActions } from "../PrintActions";
import { useReportFormatters } from "../useReportFormatters";
import { renderStatement } from "./renderStatement";
import { StatementRow } from "./StatementRow";
import { StatementTotals } from "./StatementTotals";

interface SellerStatementProps {
  seller: StaffMember;
  month: string;
  filters: ReactNode;
}

export function SellerStatement({ seller, month, filters }: SellerStatementProps): ReactElement {
  const formatters = useReportFormatters();
  const { t, formatDay } = formatters;
  const isWide = useIsWideLayout();
  const query = useStatement(seller.id, month);
  const sessions = query.data?.sessions ?? [];
  const statement = sessions.length > 0 ? query.data : undefined;
  const title = t("statement.title");
  const subtitle = joinDetails(seller.name, formatDay(month, "month"));

  const overview = (
    <>
      {filters}
      {statement && <StatementTotals statement={statement} />}
    </>
  );

  const sessionList = (
    <CardList
      data={sessions}
      keyExtractor={(session) => session.id}
      renderItem={({ item }) => <StatementRow session={item} />}
      header={
        <>
          {!isWide && overview}
          {statement && (
            <SectionHeading title={t("statement.sessionCount", { count: sessions.length })} />
          )}
        </>
      }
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
  );

  const footer = statement && (
    <PrintActions
      renderContent={() => ({ title, subtitle, body: renderStatement(formatters, statement) })}
    />
  );

  return (
    <SplitView
      list={
        <Screen title={title} subtitle={subtitle} back scroll={isWide} footer={footer}>
          {isWide ? overview : sessionList}
        </Screen>
      }
      detail={<Screen scroll={false}>{sessionList}</Screen>}
    />
  );
}
