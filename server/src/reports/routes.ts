import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/add-route";
import { buildDashboard } from "./dashboard";
import { registerExportRoute } from "./export/route";
import { getPendingDecisions } from "./pending-decisions";
import { listProductTotals } from "./product-totals";
import { listTraceEntries } from "./trace-entries";
import { buildTraceSummary } from "./trace-summary";

export function registerReportRoutes(app: FastifyInstance): void {
  addRoute(app, "getDashboard", ({ query }) => buildDashboard(app, query));
  addRoute(app, "listProductTotals", async ({ query }) => ({
    items: await listProductTotals(app, query),
  }));
  addRoute(app, "getPendingDecisions", ({ now }) => getPendingDecisions(app, now));
  addRoute(app, "getTraceSummary", ({ query }) => buildTraceSummary(app, query));
  addRoute(app, "listTraceEntries", ({ query }) => listTraceEntries(app, query));
  registerExportRoute(app);
}
