import { PAYMENT_METHODS, type Product } from "@fournil/domain";

import { html, type SafeHtml } from "@/services/print";

import type { ReportFormatters } from "../useReportFormatters";

/** For products that are created after the sheet was printed. */
const BLANK_ROW_COUNT = 3;

const STYLE = html`<style>
  .grid th,
  .grid td {
    padding-block: 0.5mm;
  }
  .closing {
    break-inside: avoid;
  }
  .fields {
    table-layout: fixed;
    margin-bottom: 4mm;
  }
  .fields td {
    height: 8mm;
  }
  .quantity {
    width: 17mm;
  }
  .deliveries {
    width: 36mm;
  }
</style>`;

function renderBlankCells(cellCount: number): SafeHtml[] {
  return Array.from({ length: cellCount }, () => html`<td></td>`);
}

function renderBlankFields(labels: string[]): SafeHtml {
  return html`<table class="grid fields">
    <tr>
      ${labels.map((label) => html`<th>${label}</th>`)}
    </tr>
    <tr>
      ${renderBlankCells(labels.length)}
    </tr>
  </table>`;
}

function renderProductTable(
  { t, formatAmount, currencyLabel }: ReportFormatters,
  products: Product[],
): SafeHtml {
  const productHeaders = [
    html`<th>${t("blankSheet.product")}</th>`,
    html`<th class="number quantity">${t("blankSheet.price")} (${currencyLabel})</th>`,
  ];
  const quantityHeaders = [
    html`<th class="quantity">${t("common:found")}</th>`,
    html`<th class="deliveries">${t("common:received")}</th>`,
    html`<th class="quantity">${t("common:returned")}</th>`,
    html`<th class="quantity">${t("common:remaining")}</th>`,
    html`<th class="quantity">${t("blankSheet.recounted")}</th>`,
  ];
  const productRows = products.map(
    ({ name, unitPrice }) =>
      html`<tr>
        <td>${name}</td>
        <td class="number">${formatAmount(unitPrice)}</td>
        ${renderBlankCells(quantityHeaders.length)}
      </tr>`,
  );
  const blankRow = html`<tr>
    ${renderBlankCells(productHeaders.length + quantityHeaders.length)}
  </tr>`;

  return html`<table class="grid">
    <thead>
      <tr>
        ${productHeaders}${quantityHeaders}
      </tr>
    </thead>
    <tbody>
      ${productRows}${Array.from({ length: BLANK_ROW_COUNT }, () => blankRow)}
    </tbody>
  </table>`;
}

/** One session on paper: its counts, movements and takings. `products` are in shelf order. */
export function renderBlankSheet(formatters: ReportFormatters, products: Product[]): SafeHtml {
  const { t } = formatters;
  const sessionLabels = [t("print.date"), t("common:roles.seller"), t("print.hours")];
  const methodLabels = PAYMENT_METHODS.map((method) => t(`common:paymentMethods.${method}`));

  return html`${STYLE} ${renderBlankFields(sessionLabels)}
    ${renderProductTable(formatters, products)}
    <section class="closing">
      <h2>${t("blankSheet.takings")}</h2>
      ${renderBlankFields([...methodLabels, t("common:total")])}
      <div class="signatures">
        <p>${t("blankSheet.outgoingSeller")}</p>
        <p>${t("blankSheet.incomingSeller")}</p>
        <p>${t("common:roles.clerk")}</p>
      </div>
    </section>`;
}
