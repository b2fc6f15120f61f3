import { formatShortSeal, sumBy, type SessionSummary } from "@fournil/domain";

import { html, type SafeHtml } from "@/services/print";

import type { ReportFormatters } from "../useReportFormatters";
import { describeUnclosedSessions, formatSessionHours, type Statement } from "./statement";

const STYLE = html`<style>
  .sessions {
    font-size: 8.5pt;
  }
  .sessions td {
    padding-block: 0.6mm;
  }
  .summary {
    break-inside: avoid;
  }
</style>`;

function renderSessionRow(formatters: ReportFormatters, session: SessionSummary): SafeHtml {
  const { t, formatDay, formatAmount } = formatters;
  const { state, totals, seal } = session;
  // An open session has no shortfall or surplus yet.
  const formatResult = (amount: number): string =>
    state === "open" || amount === 0 ? "–" : formatAmount(amount);

  return html`<tr>
    <td>${formatDay(session.openedAt)}</td>
    <td>${formatSessionHours(formatters, session)}</td>
    <td>
      ${t(`common:sessionStates.${state}`)}
      ${seal && html`<small class="muted">${formatShortSeal(seal)}</small>`}
    </td>
    <td class="number">${formatAmount(totals.expected)}</td>
    <td class="number">${formatAmount(totals.collected)}</td>
    <td class="number">${formatResult(totals.shortfall)}</td>
    <td class="number">${formatResult(totals.excused)}</td>
    <td class="number">${formatResult(totals.surplus)}</td>
  </tr>`;
}

function renderSessionTable(
  formatters: ReportFormatters,
  { sessions, totals }: Statement,
): SafeHtml {
  const { t, formatAmount, currencyLabel } = formatters;
  return html`<h2>${t("statement.sessionCount", { count: sessions.length })} (${currencyLabel})</h2>
    <table class="sessions">
      <thead>
        <tr>
          <th>${t("print.date")}</th>
          <th>${t("print.hours")}</th>
          <th>${t("statement.stateAndSeal")}</th>
          <th class="number">${t("common:sold")}</th>
          <th class="number">${t("common:collected")}</th>
          <th class="number">${t("common:shortfall")}</th>
          <th class="number">${t("statement.excused")}</th>
          <th class="number">${t("common:surplus")}</th>
        </tr>
      </thead>
      <tbody>
        ${sessions.map((session) => renderSessionRow(formatters, session))}
      </tbody>
      <tfoot>
        <tr class="total">
          <td colspan="3">${t("common:total")}</td>
          <td class="number">${formatAmount(totals.soldValue)}</td>
          <td class="number">
            ${formatAmount(sumBy(sessions, (session) => session.totals.collected))}
          </td>
          <td class="number">${formatAmount(totals.shortfall)}</td>
          <td class="number">${formatAmount(totals.excused)}</td>
          <td class="number">${formatAmount(totals.surplus)}</td>
        </tr>
      </tfoot>
    </table>`;
}

function renderSummaryRow(label: string, value: string, className = ""): SafeHtml {
  return html`<tr class="${className}">
    <td>${label}</td>
    <td class="number">${value}</td>
  </tr>`;
}

export function renderStatement(formatters: ReportFormatters, statement: Statement): SafeHtml {
  const { t, formatMoney, formatPercent } = formatters;
  const { totals } = statement;
  return html`${STYLE} ${renderSessionTable(formatters, statement)}
    <section class="summary">
      <h2>${t("statement.summary")}</h2>
      <table>
        ${renderSummaryRow(t("statement.shortfalls"), formatMoney(totals.shortfall))}
        ${renderSummaryRow(t("statement.excused"), formatMoney(totals.excused))}
        ${renderSummaryRow(t("statement.notExcused"), formatMoney(totals.remainingShortfall), "total")}
        ${renderSummaryRow(t("statement.surpluses"), formatMoney(totals.surplus))}
        ${renderSummaryRow(t("statement.shortfallRate"), formatPercent(totals.shortfallRate))}
      </table>
      <p class="muted">
        ${t("statement.method")} ${describeUnclosedSessions(formatters, statement)}
      </p>
      <div class="signatures">
        <p>${t("common:roles.seller")}</p>
        <p>${t("common:roles.admin")}</p>
      </div>
    </section>`;
}
