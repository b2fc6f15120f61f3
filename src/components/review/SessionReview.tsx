import {
  createSearchMatcher,
  isSessionWritable,
  type MovementView,
  type SessionDetail,
  type SessionLine,
} from "@fournil/domain";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { MovementRow } from "@/components/movements/MovementRow";
import { useProductLabels } from "@/components/movements/useProductLabels";
import { ExplanationLink } from "@/components/session/ExplanationLink";
import { SessionStateBadge } from "@/components/session/SessionStateBadge";
import { CardList, EmptyState, Screen, SearchField, SegmentedControl, Text } from "@/components/ui";

import { ReviewActions } from "./closing/ReviewActions";
import { DecisionCards } from "./decisions/DecisionCards";
import { SessionFigures } from "./SessionFigures";
import { SessionNotices } from "./SessionNotices";
import { ForgottenMovementButtons } from "./tabs/ForgottenMovementButtons";
import { HistoryTab } from "./tabs/HistoryTab";
import { LineCorrectionDialog } from "./tabs/LineCorrectionDialog";
import { LineColumnHeadings, LineRow } from "./tabs/LineRow";
import { TakingsTab } from "./tabs/TakingsTab";
import { useSessionLabels } from "./useSessionLabels";

const TABS = ["counts", "movements", "takings", "history"] as const;
/** The column headings repeat, so that they stay in view in a long table. */
const LINES_PER_HEADING = 10;
/** Below this window width at 100% text size, the state badge would wrap the title. */
const HEADER_BADGE_MIN_WIDTH = 390;

type Tab = (typeof TABS)[number];
type Row = SessionLine | MovementView;
/** `body` is rendered when there are no `rows`. */
type TabContent = { rows: Row[]; body: ReactElement; header?: ReactElement; footer?: ReactElement };

interface SessionReviewProps {
  session: SessionDetail;
  onBack?: () => void;
}

/** All tabs share one virtualized list, so that switching tabs keeps the scroll position. */
export function SessionReview({ session, onBack }: SessionReviewProps): ReactElement {
  const { t } = useTranslation(["review", "clerk"]);
  const labels = useSessionLabels(session);
  const { getProductName } = useProductLabels();
  const { width, fontScale } = useWindowDimensions();
  const [tab, setTab] = useState<Tab>("counts");
  const [searchText, setSearchText] = useState("");
  const [selectedLine, setSelectedLine] = useState<SessionLine | null>(null);

  const selectLine = isSessionWritable(session.state) ? setSelectedLine : undefined;
  const matchesSearch = createSearchMatcher(searchText);
  const contentByTab: Record<Tab, TabContent> = {
    counts: {
      rows: session.lines.filter(({ productId }) => matchesSearch(getProductName(productId))),
      body: <EmptyState title={t(searchText ? "clerk:noMatch" : "counts.empty")} />,
      header: (
        <>
          <ExplanationLink
            onPress={() => router.push(`/admin/session/${session.id}/explanation`)}
          />
          {session.lines.length > LINES_PER_HEADING && (
            <SearchField value={searchText} onChange={setSearchText} size="sm" />
          )}
          {selectLine && session.lines.length > 0 && (
            <Text variant="caption" tone="muted">
              {t("counts.hint")}
            </Text>
          )}
        </>
      ),
    },
    movements: {
      rows: session.movements,
      body: <EmptyState title={t("movements.empty")} />,
      footer: <ForgottenMovementButtons session={session} />,
    },
    takings: { rows: [], body: <TakingsTab session={session} /> },
    history: { rows: [], body: <HistoryTab session={session} /> },
  };
  const content = contentByTab[tab];
  const badge = <SessionStateBadge session={session} />;
  const isBadgeInHeader = width / fontScale >= HEADER_BADGE_MIN_WIDTH;

  function renderRow({ item, index }: { item: Row; index: number }): ReactElement {
    if (!("productId" in item)) return <MovementRow movement={item} />;
    return (
      <>
        {index % LINES_PER_HEADING === 0 && (
          <LineColumnHeadings isCounted={session.cutOffAt !== null} />
        )}
        <LineRow line={item} onPress={selectLine} />
      </>
    );
  }

  const header = (
    <>
      <SessionFigures session={session} badge={!isBadgeInHeader && badge} />
      <DecisionCards session={session} />
      <SessionNotices session={session} />
      <SegmentedControl
        label={t("tabs.label")}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {content.header}
    </>
  );

  return (
    <Screen
      {...labels}
      onBack={onBack}
      right={isBadgeInHeader && badge}
      footer={session.state !== "closed" && <ReviewActions session={session} />}
      scroll={false}
      testID="session-review"
    >
      <CardList
        data={content.rows}
        keyExtractor={(row) => ("productId" in row ? row.productId : row.id)}
        renderItem={renderRow}
        header={header}
        empty={content.body}
        footer={content.footer}
      />
      {selectedLine && (
        <LineCorrectionDialog
          session={session}
          line={selectedLine}
          onClose={() => setSelectedLine(null)}
        />
      )}
    </Screen>
  );
}
