import { assertSectionAccess, computeStock, selectDeviceLedger } from "@fournil/domain";
import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/add-route";

export function registerStockRoutes(app: FastifyInstance): void {
  addRoute(app, "getStock", async ({ actor, query: { section } }) => {
    assertSectionAccess(actor, section);
    return computeStock(await app.timelines.read({ section }));
  });

  addRoute(app, "getLedger", async ({ actor, query: { section } }) => {
    assertSectionAccess(actor, section);
    const { ledger } = await app.timelines.read({ section });
    return selectDeviceLedger(ledger, actor);
  });
}
