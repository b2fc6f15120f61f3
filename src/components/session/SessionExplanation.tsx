import { createSearchMatcher, explainSessionLines, type SessionView } from "@fournil/domain";
import { useMemo, useState, type ReactElement } from "react";

import {
  Card,
  CardList,
  Divider,
  EmptyState,
  KeyValueRow,
  SearchField,
  SectionHeading,
  Text,
} from "@/components/ui";

import { describeBalance, describeExcusedTotals, describeItemCount } from "./describeResult";
import { ExcuseList } from "./ExcuseList";
import { ExplainedLineRow } from "./ExplainedLineRow";
import { ResultChangeList } from "./ResultChangeList";
import { useSessionFormatters } from "./useSessionFormatters";

const MIN_SEARCHABLE_LINE_COUNT = 8;
const INITIAL_ROW_COUNT = 8;

function BalanceSum({ session: { totals, cutOffAt } }: { session: SessionView }): ReactElement {
  const formatters = useSessionFormatters();
  const { t, formatMoney } = formatters;
  const balance = describeBalance(formatters, totals);

  return (
    <Card variant="tinted" testID="balance-sum">
      <Text variant="label" tone="muted" className="mb-1">
        {cutOffAt === null ? t("explanation.openIntroduction") : t("explanation.introduction")}
      </Text>
      <KeyValueRow label={t("common:expected")} value={formatMoney(totals.expected)} />
      <KeyValueRow label={t("common:collected")} value={formatMoney(totals.collected)} />
      {cutOffAt !== null && (
        <>
          <Divider className="my-1" />
          <KeyValueRow
            label={balance.label}
            value={formatMoney(balance.amount)}
            tone={balance.tone}
            strong
          />
        </>
      )}
      {describeExcusedTotals(formatters, totals).map((row) => (
        <KeyValueRow key={row.label} {...row} />
      ))}
    </Card>
  );
}

/** How a session's result follows from its records. Its `Screen` needs `scroll={false}`. */
export function SessionExplanation({ session }: { session: SessionView }): ReactElement {
  const formatters = useSessionFormatters();
  const { t, getProductName } = formatters;
  const [searchText, setSearchText] = useState("");
  const lines = useMemo(() => explainSessionLines(session), [session]);
  const matchingLines = useMemo(() => {
    const matchesSearch = createSearchMatcher(searchText);
    return lines.filter(({ line }) => matchesSearch(getProductName(line.productId)));
  }, [getProductName, lines, searchText]);

  return (
    <CardList
      data={matchingLines}
      keyExtractor={({ line }) => line.productId}
      renderItem={({ item }) => <ExplainedLineRow {...item} formatters={formatters} />}
      initialNumToRender={INITIAL_ROW_COUNT}
      header={
        <>
          <BalanceSum session={session} />
          <ResultChangeList changes={session.resultChanges} />
          <ExcuseList excuses={session.excuses} />
          <SectionHeading
            title={t("explanation.products")}
            detail={describeItemCount(formatters, session.totals.soldQty)}
          />
          {lines.length >= MIN_SEARCHABLE_LINE_COUNT && (
            <SearchField value={searchText} onChange={setSearchText} />
          )}
        </>
      }
      empty={
        <EmptyState
          title={lines.length === 0 ? t("explanation.noProducts") : t("explanation.noMatch")}
        />
      }
      testID="session-explanation"
    />
  );
}
