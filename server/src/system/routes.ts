import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/add-route";
import { listServerAddresses } from "./addresses";
import { renderQrCode } from "./qr-code";

export function registerSystemRoutes(app: FastifyInstance): void {
  addRoute(app, "getServerAddresses", async () => ({
    items: await Promise.all(
      listServerAddresses(app).map(async (address) => ({
        ...address,
        qrSvg: await renderQrCode(address.url, "svg"),
      })),
    ),
  }));
}
