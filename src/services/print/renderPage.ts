import type { Language } from "@/locales/language";
import { colors } from "@/theme/tokens";

import { html, type SafeHtml } from "./html";

export interface PageOptions {
  /** A slip is one narrow column that also fits a receipt printer. */
  format: "slip" | "a4";
  language: Language;
  businessName: string;
  title: string;
  subtitle?: string;
  /**
   * May use h2, p and table, with the classes `number` (right-aligned cell), `total` (bold row),
   * `muted`, `danger`, `grid` (table to fill in by hand) and `signatures` (one child per signer).
   */
  body: SafeHtml;
  footer?: string;
}

const A4_STYLE = html`<style>
  @page {
    size: A4;
    margin: 14mm;
  }
</style>`;

const SLIP_STYLE = html`<style>
  @page {
    margin: 5mm;
  }
  body {
    max-width: 110mm;
  }
</style>`;

const BASE_STYLE = html`<style>
  body {
    margin: 0 auto;
    color: ${colors.ink};
    font:
      10pt/1.4 Montserrat,
      "Helvetica Neue",
      Roboto,
      Arial,
      sans-serif;
    overflow-wrap: break-word;
  }
  header {
    margin-bottom: 4mm;
    padding-bottom: 3mm;
    border-bottom: 2px solid ${colors.accent};
  }
  h1 {
    margin: 0;
    font-size: 16pt;
  }
  h2 {
    margin: 5mm 0 1mm;
    font-size: 11pt;
    break-after: avoid;
  }
  p {
    margin: 1mm 0;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  tfoot {
    display: table-row-group;
  }
  th,
  td {
    padding: 1.2mm 1mm;
    border-bottom: 1px solid ${colors.outline};
    text-align: left;
  }
  th,
  footer {
    color: ${colors.muted};
    font-size: 8pt;
  }
  footer {
    margin-top: 6mm;
    break-before: avoid;
  }
  .number {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .total {
    font-weight: bold;
  }
  .muted {
    color: ${colors.muted};
  }
  .danger {
    color: ${colors.danger};
  }
  .grid th,
  .grid td {
    height: 5mm;
    border: 1px solid ${colors.muted};
  }
  .signatures {
    display: flex;
    gap: 8mm;
    margin-top: 16mm;
    break-inside: avoid;
  }
  .signatures > * {
    flex: 1;
    padding-top: 1mm;
    border-top: 1px solid;
  }
</style>`;

/** Wraps `body` in the complete HTML document that every printout shares. */
export function renderPage({
  format,
  language,
  businessName,
  title,
  subtitle,
  body,
  footer,
}: PageOptions): SafeHtml {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${BASE_STYLE} ${format === "a4" ? A4_STYLE : SLIP_STYLE}
      </head>
      <body>
        <header>
          <p class="muted">${businessName}</p>
          <h1>${title}</h1>
          ${subtitle && html`<p>${subtitle}</p>`}
        </header>
        <main>${body}</main>
        ${footer && html`<footer>${footer}</footer>`}
      </body>
    </html>`;
}
