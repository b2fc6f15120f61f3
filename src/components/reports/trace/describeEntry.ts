import type {
  TraceCountEntry,
  TraceDispute,
  TraceEntry,
  TraceMovementEntry,
} from "@fournil/domain";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import PackagePlus from "lucide-react-native/icons/package-plus";
import Scale from "lucide-react-native/icons/scale";
import Undo2 from "lucide-react-native/icons/undo-2";

import type { IconComponent, Tone } from "@/components/ui";
import { joinDetails } from "@/utils/joinDetails";

import type { ReportFormatters } from "../useReportFormatters";

export interface EntryDescription {
  icon: IconComponent;
  tone: Tone;
  title: string;
  actors: string;
  explanation: string;
  /** A sign that units counted as sold may be missing, or that a count is wrong. */
  alert?: { text: string; tone: Tone };
}

/** "+12", "−5" or "0". */
export function formatChange({ formatQuantity }: ReportFormatters, change: number): string {
  const magnitude = formatQuantity(Math.abs(change));
  if (change === 0) return magnitude;
  return change > 0 ? `+${magnitude}` : `−${magnitude}`;
}

function quoteNote({ t }: ReportFormatters, note: string | null | undefined): string | null {
  return note ? t("trace.note", { note }) : null;
}

function describeMovement(
  formatters: ReportFormatters,
  entry: TraceMovementEntry,
): EntryDescription {
  const { t, getStaffName, formatQuantity } = formatters;
  const { type, reversal, reason } = entry;
  const names = { clerk: getStaffName(entry.createdBy), seller: getStaffName(entry.sellerId) };
  const tone = type === "receipt" ? "info" : "accent";
  return {
    icon: type === "receipt" ? PackagePlus : Undo2,
    tone: reversal ? "neutral" : tone,
    title: joinDetails(
      t(`trace.${type}.title`, { count: entry.qty, qty: formatQuantity(entry.qty) }),
      reason && t(`common:returnReasons.${reason}`),
    ),
    actors: entry.sellerId ? t(`trace.${type}.actors`, names) : t("trace.nobodyOnDuty", names),
    explanation: joinDetails(
      entry.isLate && t("trace.late"),
      entry.isCorrection && t("trace.correctedMovement"),
      quoteNote(formatters, entry.note),
      reversal && t("trace.reversed", { name: getStaffName(reversal.createdBy) }),
      quoteNote(formatters, reversal?.note),
    ),
  };
}

function describeCountChange(
  formatters: ReportFormatters,
  { type, change }: TraceCountEntry,
): string | null {
  if (change === 0) return null;
  if (type === "incoming") return formatters.t("trace.firstCount");
  const count = Math.abs(change);
  const key = change < 0 ? "trace.soldSince" : "trace.aboveStock";
  return formatters.t(key, { count, qty: formatters.formatQuantity(count) });
}

function findCountAlert(
  { t, formatMoney }: ReportFormatters,
  { result }: TraceCountEntry,
): EntryDescription["alert"] {
  if (!result) return undefined;
  if (result.sold < 0) return { text: t("trace.countError"), tone: "warning" };
  if (result.sold === 0 || result.sessionShortfall === 0) return undefined;
  return {
    text: t("trace.sessionShortfall", { amount: formatMoney(result.sessionShortfall) }),
    tone: "danger",
  };
}

function describeCount(formatters: ReportFormatters, entry: TraceCountEntry): EntryDescription {
  const { t, getStaffName, formatQuantity, formatMoney } = formatters;
  const { correction, witnessId, result } = entry;
  const seller = getStaffName(entry.sellerId);
  return {
    icon: ClipboardList,
    tone: "neutral",
    title: t(`trace.counts.${entry.type}`, { qty: formatQuantity(entry.qty) }),
    actors: witnessId ? t("trace.witnessed", { seller, witness: getStaffName(witnessId) }) : seller,
    explanation: joinDetails(
      result
        ? t("trace.soldInSession", {
            qty: formatQuantity(result.sold),
            amount: formatMoney(result.soldValue),
          })
        : describeCountChange(formatters, entry),
      entry.signedQty !== entry.qty && t("trace.signed", { qty: formatQuantity(entry.signedQty) }),
      correction && t("trace.correctedCount", { name: getStaffName(correction.createdBy) }),
      quoteNote(formatters, correction?.note),
    ),
    alert: findCountAlert(formatters, entry),
  };
}

function getDisputeTone({ ruling, missingQty }: TraceDispute): Tone {
  if (ruling === null) return "warning";
  return ruling === "loss" && missingQty > 0 ? "danger" : "neutral";
}

export function describeDispute(
  formatters: ReportFormatters,
  dispute: TraceDispute,
): EntryDescription {
  const { t, getStaffName, formatQuantity } = formatters;
  const { missingQty, incomingQty, ruling, ruledBy } = dispute;
  const count = Math.abs(missingQty);
  const names = {
    outgoing: getStaffName(dispute.outgoingSellerId),
    incoming: getStaffName(dispute.incomingSellerId),
  };
  return {
    icon: Scale,
    tone: getDisputeTone(dispute),
    title: joinDetails(
      t(missingQty > 0 ? "trace.missing" : "trace.extra", { count, qty: formatQuantity(count) }),
      t(`trace.rulings.${ruling ?? "none"}`, names),
    ),
    actors: t("trace.disputedCounts", {
      ...names,
      shelfQty: formatQuantity(incomingQty + missingQty),
      incomingQty: formatQuantity(incomingQty),
    }),
    explanation: joinDetails(
      ruledBy && t("trace.ruledBy", { name: getStaffName(ruledBy) }),
      quoteNote(formatters, dispute.note),
    ),
  };
}

export function describeEntry(formatters: ReportFormatters, entry: TraceEntry): EntryDescription {
  switch (entry.kind) {
    case "movement":
      return describeMovement(formatters, entry);
    case "count":
      return describeCount(formatters, entry);
    case "dispute":
      return describeDispute(formatters, entry);
  }
}
