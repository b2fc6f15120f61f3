import { explainSessionLines, formatShortSeal, type SessionView } from "@fournil/domain";

import { html, type SafeHtml } from "@/services/print/html";

import { describeDisputedCounts, describeRuling, describeSessionProduct } from "./describeDispute";
import { describeLineSum, describeRemark } from "./describeLine";
import {
  describeBalance,
  describeExcusedTotals,
  describeItemCount,
  describeMethodTotals,
  type LabelledValue,
} from "./describeResult";
import type { SessionFormatters } from "./useSessionFormatters";

export type SlipSession = SessionView & { seal?: string | null };

function renderRow({ label, value }: LabelledValue, className = ""): SafeHtml {
  return html`<tr class="${className}">
    <td>${label}</td>
    <td class="number">${value}</td>
  </tr>`;
}

/** The seller who signed the handover's incoming count, if the session ended in a handover. */
function findIncomingSellerId({ handovers, nextSession }: SessionView): string | undefined {
  const isHandedOver = handovers.some(({ toSessionId }) => toSessionId !== null);
  return isHandedOver ? nextSession?.sellerId : undefined;
}

function listSigners(
  { t, getStaffName }: SessionFormatters,
  session: SessionView,
): LabelledValue[] {
  const incomingSellerId = findIncomingSellerId(session);
  const absenceText = session.state === "open" ? t("slip.notSignedYet") : t("slip.noSuccessor");
  const signers: LabelledValue[] = [
    { label: t("slip.outgoingSeller"), value: getStaffName(session.sellerId) },
    {
      label: t("slip.incomingSeller"),
      value: incomingSellerId ? getStaffName(incomingSellerId) : absenceText,
    },
  ];
  const count = session.counts.find(({ kind, isCancelled }) => kind === "outgoing" && !isCancelled);
  if (count?.witnessId) {
    signers.push({ label: t("slip.witness"), value: getStaffName(count.witnessId) });
  }
  return signers;
}

function renderTotals(formatters: SessionFormatters, { totals, cutOffAt }: SessionView): SafeHtml {
  const { t, formatMoney } = formatters;
  const balance = describeBalance(formatters, totals);
  const balanceRow = renderRow(
    { label: balance.label, value: formatMoney(balance.amount) },
    totals.shortfall > 0 ? "total danger" : "total",
  );
  return html`<h2>${t("slip.result")}</h2>
    <table>
      ${[
        renderRow({
          label: t("common:sold"),
          value: describeItemCount(formatters, totals.soldQty),
        }),
        renderRow({ label: t("common:expected"), value: formatMoney(totals.expected) }, "total"),
        describeMethodTotals(formatters, totals).map((row) => renderRow(row)),
        renderRow({ label: t("common:collected"), value: formatMoney(totals.collected) }, "total"),
        cutOffAt !== null && balanceRow,
        describeExcusedTotals(formatters, totals).map((row) => renderRow(row)),
      ]}
    </table>`;
}

function renderLines(formatters: SessionFormatters, session: SessionView): SafeHtml {
  const rows = explainSessionLines(session).map(
    ({ line, remarks }) =>
      html`<tr>
        <td>
          <b>${formatters.getProductName(line.productId)}</b>
          <div>${describeLineSum(formatters, line)}</div>
          ${remarks.map(
            (remark) => html`<div class="muted">${describeRemark(formatters, remark)}</div>`,
          )}
        </td>
        <td class="number">${formatters.formatMoney(line.expected)}</td>
      </tr>`,
  );
  return html`<h2>${formatters.t("explanation.products")}</h2>
    <table>
      ${rows}
    </table>`;
}

function renderDisputes(formatters: SessionFormatters, session: SessionView): SafeHtml {
  const paragraphs = session.disputes.map(
    (dispute) =>
      html`<p>
        <b>${describeSessionProduct(formatters, session, dispute.productId)}</b><br />
        ${describeDisputedCounts(formatters, dispute)} ${describeRuling(formatters, dispute)}
      </p>`,
  );
  return html`<h2>${formatters.t("disputes.title")}</h2>
    ${paragraphs}`;
}

/** The body of a session's handover slip, for `renderPage`. */
export function renderSlipBody(formatters: SessionFormatters, session: SlipSession): SafeHtml {
  const { t } = formatters;
  const signers = listSigners(formatters, session);
  const facts: LabelledValue[] = [
    ...signers,
    { label: t("slip.state"), value: t(`common:sessionStates.${session.state}`) },
  ];
  if (session.seal) facts.push({ label: t("seal"), value: formatShortSeal(session.seal) });

  return html`${facts.map(
      ({ label, value }) => html`<p><span class="muted">${label}</span> <b>${value}</b></p>`,
    )}
    ${renderTotals(formatters, session)}
    ${session.disputes.length > 0 && renderDisputes(formatters, session)}
    ${renderLines(formatters, session)}
    <div class="signatures">${signers.map(({ label }) => html`<div>${label}</div>`)}</div>`;
}
