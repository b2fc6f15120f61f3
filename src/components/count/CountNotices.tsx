import ListChecks from "lucide-react-native/icons/list-checks";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { convertToServerTime, useOutboxActions } from "@/hooks/api";
import { isSelling, useCountContext, type CountContext } from "@/hooks/count/useCountContext";
import { useDraftAge } from "@/hooks/count/useDraftAge";
import { useRefusedOpening } from "@/hooks/count/useRefusedOpening";
import { useSheetDraft } from "@/hooks/count/useSheetDraft";
import { useFormat } from "@/hooks/useFormat";
import {
  startHandoverCheck,
  startOpening,
  startOutgoingCount,
  startQuickCount,
  startTakeOver,
} from "@/services/count/countNavigation";
import type { SheetDraft } from "@/services/count/sheetDraft";

import { UnbookedTakingsNotices } from "../handover/UnbookedTakingsNotices";

interface DraftNoticeProps {
  kind: "opening" | "quick" | "outgoing" | "check";
  onResume: () => void;
}

function LoadedDraftNotice({
  draft,
  kind,
  onResume,
}: DraftNoticeProps & { draft: SheetDraft }): ReactElement | null {
  const { t } = useTranslation("count");
  const age = useDraftAge(draft, "startedAt", 0);
  if (!age) return null;
  return (
    <Notice tone="accent" icon={ListChecks} onPress={() => onResume()}>
      {t(`notices.draft.${kind}`, { age })}
    </Notice>
  );
}

function DraftNotice({
  context,
  ...props
}: DraftNoticeProps & { context: CountContext }): ReactElement | null {
  const draft = useSheetDraft(context.account.id, context.periodKey, props.kind);
  return draft && <LoadedDraftNotice draft={draft} {...props} />;
}

function UnfinishedCountNotices({ context }: { context: CountContext }): ReactElement {
  const { t } = useTranslation("count");
  const { formatTime } = useFormat();
  const { span, change } = context;
  if (!span || !change)
    return <DraftNotice context={context} kind="opening" onResume={startOpening} />;
  if (span.session.cutOffAt !== null) {
    return <DraftNotice context={context} kind="check" onResume={startHandoverCheck} />;
  }

  const resumeOutgoing = isSelling(context)
    ? () => startOutgoingCount(change.ending)
    : startTakeOver;
  if (change.outgoing) {
    const time = formatTime(convertToServerTime(change.outgoing.finishedAt));
    return (
      <Notice tone="warning" icon={PenLine} onPress={resumeOutgoing}>
        {t("notices.unsigned", { time })}
      </Notice>
    );
  }
  return (
    <>
      <DraftNotice context={context} kind="outgoing" onResume={resumeOutgoing} />
      <DraftNotice context={context} kind="quick" onResume={startQuickCount} />
    </>
  );
}

/** The counts on this phone that the seller has yet to finish, sign or complete. */
export function CountNotices(): ReactElement | null {
  const { t } = useTranslation("count");
  const { context } = useCountContext();
  const conflictingOpening = useRefusedOpening("session_already_open");
  const incompleteOpening = useRefusedOpening("count_incomplete");
  const { retryEntry } = useOutboxActions();
  if (!context) return null;
  const canTakeOver = context.span !== null && context.span.session.sellerId !== context.account.id;

  return (
    <>
      {conflictingOpening && canTakeOver && (
        <Notice tone="warning" onPress={startTakeOver}>
          {t("notices.conflictingOpening")}
        </Notice>
      )}
      {conflictingOpening && !context.span && (
        <Notice tone="warning" onPress={() => void retryEntry(conflictingOpening.id)}>
          {t("notices.retryOpening")}
        </Notice>
      )}
      {incompleteOpening && !context.span && (
        <Notice tone="warning" onPress={startOpening}>
          {t("notices.incompleteOpening")}
        </Notice>
      )}
      <UnfinishedCountNotices context={context} />
      <UnbookedTakingsNotices context={context} />
    </>
  );
}
