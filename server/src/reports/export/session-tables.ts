import {
  aggregateSessions,
  formatShortSeal,
  groupBy,
  PAYMENT_METHODS,
  type AggregateTotals,
  type Section,
  type SessionSummary,
} from "@fournil/domain";
import { selectSessionSummaries } from "../../sessions/summaries";
import { isSessionInScope, type ReportScope } from "../scope";
import type { Table } from "../xlsx/workbook-writer";
import {
  createExportTable,
  getShopSerialDate,
  NAME_COLUMN_WIDTH,
  type ExportColumn,
  type ExportContext,
} from "./export-table";

const RESULT_FIELDS = [
  "shortfall",
  "shortfallRate",
  "excused",
  "remainingShortfall",
  "surplus",
] as const;

type Result = Pick<AggregateTotals, (typeof RESULT_FIELDS)[number]>;
type SectionTotals = AggregateTotals & { section: Section };

function createResultColumns<Item>(getResult: (item: Item) => Result | null): ExportColumn<Item>[] {
  return RESULT_FIELDS.map((field) => ({
    label: field,
    format: field === "shortfallRate" ? "percent" : "money",
    getValue: (item) => getResult(item)?.[field] ?? null,
  }));
}

async function listSessions(context: ExportContext, scope: ReportScope): Promise<SessionSummary[]> {
  return (await selectSessionSummaries(context.snapshot, isSessionInScope(scope))).reverse();
}

async function listSectionTotals(
  context: ExportContext,
  scope: ReportScope,
): Promise<SectionTotals[]> {
  const sessionsBySection = groupBy(await listSessions(context, scope), ({ section }) => section);
  return scope.sections.flatMap((section) => {
    const sessions = sessionsBySection.get(section);
    return sessions ? { section, ...aggregateSessions(sessions) } : [];
  });
}

export function createSessionsTable(context: ExportContext): Table {
  const { labels, getStaffName } = context;
  const methodColumns = PAYMENT_METHODS.map<ExportColumn<SessionSummary>>((method) => ({
    label: method,
    format: "money",
    getValue: ({ totals }) => totals.collectedByMethod[method],
  }));
  return createExportTable<SessionSummary>(context, {
    sheet: "sessions",
    listItems: (scope) => listSessions(context, scope),
    columns: [
      { label: "section", format: "text", getValue: ({ section }) => labels.sections[section] },
      {
        label: "seller",
        format: "text",
        width: NAME_COLUMN_WIDTH,
        getValue: ({ sellerId }) => getStaffName(sellerId),
      },
      {
        label: "openedAt",
        format: "dateTime",
        width: 18,
        getValue: ({ openedAt }) => getShopSerialDate(context, openedAt),
      },
      {
        label: "cutOffAt",
        format: "dateTime",
        width: 18,
        getValue: ({ cutOffAt }) => cutOffAt && getShopSerialDate(context, cutOffAt),
      },
      { label: "state", format: "text", width: 16, getValue: ({ state }) => labels.states[state] },
      { label: "soldQty", format: "integer", getValue: ({ totals }) => totals.soldQty },
      { label: "soldValue", format: "money", getValue: ({ totals }) => totals.expected },
      ...methodColumns,
      { label: "collected", format: "money", getValue: ({ totals }) => totals.collected },
      // An open session has no shortfall or surplus yet.
      ...createResultColumns<SessionSummary>(({ state, totals }) =>
        state === "open" ? null : totals,
      ),
      {
        label: "seal",
        format: "text",
        width: 18,
        getValue: ({ seal }) => seal && formatShortSeal(seal),
      },
    ],
  });
}

export function createDailySalesTable(context: ExportContext): Table {
  const { labels } = context;
  return createExportTable<SectionTotals>(context, {
    sheet: "dailySales",
    listItems: (scope) => listSectionTotals(context, scope),
    columns: [
      { label: "section", format: "text", getValue: ({ section }) => labels.sections[section] },
      { label: "sessionCount", format: "integer", getValue: ({ sessionCount }) => sessionCount },
      { label: "soldQty", format: "integer", getValue: ({ soldQty }) => soldQty },
      { label: "soldValue", format: "money", getValue: ({ soldValue }) => soldValue },
      ...createResultColumns<SectionTotals>((totals) => totals),
    ],
  });
}
