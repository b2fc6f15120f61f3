import { setImmediate } from "node:timers/promises";
import {
  DomainError,
  getCurrencyDecimals,
  getCurrencyLabel,
  indexBy,
  splitRange,
  type ExportQuery,
} from "@fournil/domain";
import type { FastifyInstance, FastifyReply } from "fastify";
import { readSnapshot, type Transaction } from "../../db/connection";
import { addRoute } from "../../http/add-route";
import { listProducts } from "../../products/queries";
import { getSettings } from "../../shop/queries";
import { listStaff } from "../../users/queries";
import { createReportScope } from "../scope";
import { XLSX_CONTENT_TYPE } from "../xlsx/package-xml";
import { WorkbookWriter } from "../xlsx/workbook-writer";
import type { ExportContext } from "./export-table";
import { EXPORT_LABELS } from "./labels";
import { createMovementsTable } from "./movements-table";
import { createProductSalesTable } from "./product-sales-table";
import { createDailySalesTable, createSessionsTable } from "./session-tables";

// An export holds one database connection until its last row is read.
const MAX_CONCURRENT_EXPORTS = 2;
const IDLE_TIMEOUT_MS = 30_000;

async function listDays(query: ExportQuery, timeZone: string): Promise<ExportContext["days"]> {
  const days: ExportContext["days"] = [];
  for (const dayQuery of splitRange(query, 1)) {
    days.push({ day: dayQuery.from, scope: createReportScope(dayQuery, timeZone) });
    // Converting years of days from the shop's time zone at once would block the event loop.
    await setImmediate();
  }
  return days;
}

async function loadContext(snapshot: Transaction, query: ExportQuery): Promise<ExportContext> {
  const { currency, timeZone } = await getSettings(snapshot);
  const staffById = indexBy(await listStaff(snapshot), ({ id }) => id);
  return {
    snapshot,
    days: await listDays(query, timeZone),
    labels: EXPORT_LABELS[query.language],
    timeZone,
    currencyLabel: getCurrencyLabel(currency),
    moneyDecimals: getCurrencyDecimals(currency),
    productsById: indexBy(await listProducts(snapshot), ({ id }) => id),
    getStaffName: (userId) => (userId && staffById.get(userId)?.name) ?? null,
  };
}

async function sendWorkbook(
  context: ExportContext,
  fileName: string,
  reply: FastifyReply,
): Promise<void> {
  const { moneyDecimals } = context;
  const disconnection = new AbortController();
  if (reply.raw.destroyed) return;
  reply.raw.once("close", () => disconnection.abort());
  reply.raw.setTimeout(IDLE_TIMEOUT_MS, () => reply.raw.destroy());

  const writer = new WorkbookWriter({ moneyDecimals, signal: disconnection.signal });
  void reply
    .type(XLSX_CONTENT_TYPE)
    .header("content-disposition", `attachment; filename="${fileName}"`)
    .send(writer.output);
  try {
    await writer.writeTable(createSessionsTable(context));
    await writer.writeTable(createMovementsTable(context));
    await writer.writeTable(createDailySalesTable(context));
    await writer.writeTable(createProductSalesTable(context));
    writer.endWorkbook();
  } catch (error) {
    if (!disconnection.signal.aborted) reply.log.error(error);
    // The status is already sent, so only a broken connection tells the client that it failed.
    reply.raw.destroy();
  }
}

export function registerExportRoute(app: FastifyInstance): void {
  let activeExportCount = 0;

  addRoute(app, "exportWorkbook", async ({ query }, reply) => {
    if (activeExportCount === MAX_CONCURRENT_EXPORTS) {
      throw new DomainError("rate_limited", `${MAX_CONCURRENT_EXPORTS} exports are in progress`);
    }
    const fileName = `fournil_${query.from}_${query.to}.xlsx`;
    activeExportCount += 1;
    try {
      await readSnapshot(app.database, async (snapshot) =>
        sendWorkbook(await loadContext(snapshot, query), fileName, reply),
      );
    } finally {
      activeExportCount -= 1;
    }
    return reply;
  });
}
