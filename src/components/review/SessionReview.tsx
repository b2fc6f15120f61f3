import {
  createSearchMatcher,
  isSessionWritable,
  type MovementView,
  type SessionDetail,
  type SessionLine,
} from "@fournil/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AuditList } from "@/components/audit/AuditList";
import { MovementRow } from "@/components/movements/MovementRow";
import { useProductLabels } from "@/components/movements/useProductLabels";
import { SessionStateBadge } from "@/components/session/SessionStateBadge";
import { CardList, EmptyState, Screen, SearchField, SegmentedControl } from "@/components/ui";

import { ReviewActions } from "./closing/ReviewActions";
import { DecisionCards } from "./decisions/DecisionCards";
import { SessionFigures } from "./SessionFigures";
import { SessionNotices } from "./SessionNotices";
import { CountsFooter } from "./tabs/CountsFooter";
import { ForgottenMovementButtons } from "./tabs/ForgottenMovementButtons";
import { LineCorrectionDialog } from "./tabs/LineCorrectionDialog";
import { LineColumnHeadings, LineRow } from "./tabs/LineRow";
import { TakingsTab } from "./tabs/TakingsTab";
import { useSessionLabels } from "./useSessionLabels";

const TABS = ["counts", "movements", "takings", "history"] as const;
const MIN_SEARCHABLE_LINES = 12;

type Tab = (typeof TABS)[number];
type Row = SessionLine | MovementView;
/** `body` is rendered when there are no `rows`. */
type TabContent = { rows: Row[]; body: ReactElement; footer?: ReactElement };

interface SessionReviewProps {
  session: SessionDetail;
  back?: boolean;
}

/** All tabs share one virtualized list, so that switching tabs keeps the scroll position. */
export function SessionReview({ session, back }: SessionReviewProps): ReactElement {
  const { t } = useTranslation(["review", "clerk"]);
  const labels = useSessionLabels(session);
  const { getProductName } = useProductLabels();
  const [tab, setTab] = useState<Tab>("counts");
  const [searchText, setSearchText] = useState("");
  const [selectedLine, setSelectedLine] = useState<SessionLine | null>(null);

  const matchesSearch = createSearchMatcher(searchText);
  const contentByTab: Record<Tab, TabContent> = {
    counts: {
      rows: session.lines.filter(({ productId }) => matchesSearch(getProductName(productId))),
      body: <EmptyState title={t(searchText ? "clerk:noMatch" : "counts.empty")} />,
      footer: <CountsFooter session={session} />,
    },
    movements: {
      rows: session.movements,
      body: <EmptyState title={t("movements.empty")} />,
      footer: <ForgottenMovementButtons session={session} />,
    },
    takings: { rows: [], body: <TakingsTab session={session} /> },
    history: { rows: [], body: <AuditList sessionId={session.id} /> },
  };
  const { rows, body, footer } = contentByTab[tab];
  const selectLine = isSessionWritable(session.state) ? setSelectedLine : undefined;

  const header = (
    <>
      <SessionFigures session={session} />
      <DecisionCards session={session} />
      <SessionNotices session={session} />
      <SegmentedControl
        label={t("tabs.label")}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === "counts" && session.lines.length >= MIN_SEARCHABLE_LINES && (
        <SearchField value={searchText} onChange={setSearchText} />
      )}
      {tab === "counts" && rows.length > 0 && (
        <LineColumnHeadings isCounted={session.cutOffAt !== null} />
      )}
    </>
  );

  return (
    <Screen
      {...labels}
      back={back}
      right={<SessionStateBadge session={session} />}
      footer={session.state !== "closed" && <ReviewActions session={session} />}
      scroll={false}
      testID="session-review"
    >
      <CardList
        data={rows}
        keyExtractor={(row) => ("productId" in row ? row.productId : row.id)}
        renderItem={({ item }) =>
          "productId" in item ? (
            <LineRow line={item} onPress={selectLine} />
          ) : (
            <MovementRow movement={item} />
          )
        }
        header={header}
        empty={body}
        footer={footer}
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
