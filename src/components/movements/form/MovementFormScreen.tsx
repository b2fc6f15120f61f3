import { SECTIONS, type QuantityLine, type Section } from "@fournil/domain";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "@/components/shell/QueryFallback";
import { Screen } from "@/components/ui";
import { useAccount, useSectionTimeline } from "@/hooks/api";
import { useSheetDraft } from "@/hooks/count/useSheetDraft";

import type { RecordedType } from "../movementTypes";
import { MovementConfirmation } from "./MovementConfirmation";
import { MovementResult } from "./MovementResult";
import { ReceiptSheet } from "./ReceiptSheet";
import { ReturnSheet } from "./ReturnSheet";
import { SectionChoice } from "./SectionChoice";

function selectSection(section: Section | undefined): void {
  router.setParams({ section });
}

function MovementSteps({ type, section }: { type: RecordedType; section: Section }): ReactElement {
  const { t } = useTranslation(["clerk", "common"]);
  const draft = useSheetDraft(useAccount().id, type, section);
  const { timeline, query } = useSectionTimeline(section);
  const [lines, setLines] = useState<QuantityLine[] | null>(null);
  const [saved, setSaved] = useState<{ movementId: string; lines: QuantityLine[] } | null>(null);

  if (!timeline) {
    return (
      <Screen back title={t(`${type}.new`)}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (saved) return <MovementResult {...saved} type={type} timeline={timeline} />;
  if (lines) {
    const showResult = (movementId: string): void => {
      draft?.clear();
      setSaved({ movementId, lines });
    };
    return (
      <MovementConfirmation
        type={type}
        timeline={timeline}
        lines={lines}
        draft={draft}
        onBack={() => setLines(null)}
        onSaved={showResult}
      />
    );
  }

  const Sheet = type === "receipt" ? ReceiptSheet : ReturnSheet;
  return (
    <Sheet
      draft={draft}
      section={section}
      title={t(`${type}.new`)}
      subtitle={t(`common:sections.${section}`)}
      onBack={() => selectSection(undefined)}
      onFinish={setLines}
    />
  );
}

/** A receipt or a return: section, entry, confirmation, result. */
function MovementFormScreen({ type }: { type: RecordedType }): ReactElement {
  const { t } = useTranslation("clerk");
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((value) => value === params.section);

  if (!section) return <SectionChoice title={t(`${type}.new`)} onSelect={selectSection} />;
  return <MovementSteps key={section} type={type} section={section} />;
}

export function ReceiptFormScreen(): ReactElement {
  return <MovementFormScreen type="receipt" />;
}

export function ReturnFormScreen(): ReactElement {
  return <MovementFormScreen type="return" />;
}
